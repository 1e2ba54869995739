// SCAFFOLD
export const billingControls = {};
