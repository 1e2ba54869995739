export async function openSites(phone) {
  await phone.openTab('Agency');
  await phone.pressButton(/^Sites/);
}
