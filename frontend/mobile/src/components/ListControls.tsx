import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ActionButton } from './ActionButton';
import { BottomBar } from './BottomBar';
import { Button } from './Button';
import type { Action } from './Button';
import { SearchBar } from './SearchBar';
import type { SearchBarProps } from './SearchBar';

export interface ListControlsProps {
  search?: SearchBarProps;
  /** Usually a `ChipGroup`. */
  filters?: ReactNode;
  /** A round button beside `search`, or a full-width button when there is no search. */
  action?: Action;
  /** Further controls for the bottom bar. */
  footer?: ReactNode;
}

/** The bottom bar of a `ListScreen`. */
export const ListControls = memo(function ListControls({
  search,
  filters,
  action,
  footer,
}: ListControlsProps): ReactElement {
  return (
    <BottomBar>
      {Boolean(filters) && <View className="-my-1.5">{filters}</View>}
      {search ? (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <SearchBar {...search} />
          </View>
          {action && <ActionButton {...action} />}
        </View>
      ) : (
        action && <Button icon="add-outline" {...action} />
      )}
      {footer}
    </BottomBar>
  );
});
