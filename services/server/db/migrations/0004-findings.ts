export const findings = ``;
