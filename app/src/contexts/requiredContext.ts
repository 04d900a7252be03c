import { createContext, use } from 'react';

/** A context with no default, and the hook that reads it. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  Context.displayName = name;

  function useValue(): T {
    const value = use(Context);
    if (value === null) throw new Error(`${name} is not provided here.`);
    return value;
  }
  return [Context, useValue] as const;
}
