// SCAFFOLD
export async function seedDemoAgency(): Promise<void> {}
