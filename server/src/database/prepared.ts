const names = new Map<string, string>();

/**
 * Has PostgreSQL keep this statement's plan on each connection that runs it in a transaction.
 * It must name the columns that it answers: a kept `*` fails once a newer server adds one.
 */
export function keepPlanOf(text: string): void {
  if (!names.has(text)) names.set(text, `kept_${names.size}`);
}

export const preparedNameOf = (text: string) => names.get(text);
