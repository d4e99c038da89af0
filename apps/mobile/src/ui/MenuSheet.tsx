import type { ReactNode } from 'react';

import { CheckCircle } from './CheckCircle.tsx';
import type { IconSource } from './Icon.tsx';
import { ListRow, RowGroup } from './ListRow.tsx';
import { Sheet } from './Sheet.tsx';
import type { SheetState } from './useSheet.ts';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconSource;
  isDestructive?: boolean;
  /** Say why in `description`. */
  isDisabled?: boolean;
  /** If set on the items, the menu is a single-choice picker. */
  isSelected?: boolean;
  /** Called after the sheet has closed. */
  onSelect: () => void;
}

interface MenuSheetProps {
  state: SheetState;
  title?: string;
  /** `false` items are skipped, so that an item can be written as `condition && { … }`. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ state, title, items }: MenuSheetProps): ReactNode {
  return (
    <Sheet state={state} title={title}>
      <RowGroup>
        {items
          .filter((item) => item !== false)
          .map(({ isDestructive, isDisabled, isSelected, onSelect, ...labelProps }) => (
            <ListRow
              key={labelProps.label}
              {...labelProps}
              role={isSelected === undefined ? 'button' : 'radio'}
              aria-checked={isSelected}
              color={isDestructive ? 'danger' : 'text'}
              disabled={isDisabled}
              accessory={isSelected ? <CheckCircle isChecked /> : null}
              onPress={() => state.close(onSelect)}
            />
          ))}
      </RowGroup>
    </Sheet>
  );
}
