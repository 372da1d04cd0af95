import { type Context, createContext, use } from 'react';

/** Returns a context and a hook that throws when no provider of that context is mounted. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = name;

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component.`);
    }
    return value;
  }

  return [context, useRequiredContext];
}
