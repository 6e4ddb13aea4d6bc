import { lazy } from 'react';
import type { ComponentType } from 'react';

/**
 * Imports a component when it first renders, which must be inside a `LazyBoundary`. Forms in
 * dialogs load this way, since zod, react-hook-form and the write rules add 70 kB to a page.
 */
export function createLazyComponent<Module, Name extends keyof Module>(
  importModule: () => Promise<Module>,
  exportName: Name,
): Module[Name] {
  // The type that `lazy` returns would drop a component's type parameter.
  return lazy(async () => ({
    default: (await importModule())[exportName] as ComponentType,
  })) as Module[Name];
}
