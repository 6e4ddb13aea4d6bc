import clsx from 'clsx';
import type { ReactElement } from 'react';
import { NavLink } from 'react-router';

const TAB_LIST_CLASSES = 'mb-4 flex flex-wrap gap-x-1 border-b print:hidden';

function getTabClasses({ isActive }: { isActive: boolean }): string {
  return clsx(
    'whitespace-nowrap rounded-t-lg border-b-2 px-3 py-2.5 font-medium focus-visible:-outline-offset-2',
    isActive
      ? 'border-primary text-primary'
      : 'border-transparent text-secondary hover:text-foreground',
  );
}

interface TabLinksProps {
  label: string;
  tabs: readonly { label: string; path: string }[];
}

/** Tabs that each have their own address. */
export function TabLinks({ label, tabs }: TabLinksProps): ReactElement {
  return (
    <nav aria-label={label} className={TAB_LIST_CLASSES}>
      {tabs.map((tab) => (
        <NavLink key={tab.path} to={tab.path} end preventScrollReset className={getTabClasses}>
          {tab.label}
        </NavLink>
      ))}
    </nav>
  );
}

interface TabsProps<Value> {
  label: string;
  tabs: readonly { label: string; value: Value }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs that switch a view within one page. */
export function Tabs<Value extends string>({
  label,
  tabs,
  value,
  onChange,
}: TabsProps<Value>): ReactElement {
  return (
    <div role="group" aria-label={label} className={TAB_LIST_CLASSES}>
      {tabs.map((tab) => (
        <button
          key={tab.value}
          type="button"
          aria-pressed={tab.value === value}
          className={getTabClasses({ isActive: tab.value === value })}
          onClick={() => onChange(tab.value)}
        >
          {tab.label}
        </button>
      ))}
    </div>
  );
}
