import type { SeedStep } from './context';

/** A family would have read the week's alerts as they came. */
export const readAlerts: SeedStep = async context => {
  for (const { api } of [context, context.grandparent, context.caregiver]) {
    await api('POST', `${context.familyPath}/alerts/read`);
  }
};
