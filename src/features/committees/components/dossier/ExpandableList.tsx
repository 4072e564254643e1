import { useState, type ReactNode } from 'react';
import { Button } from '../../../../shared/ui';

const COLLAPSED_ITEM_COUNT = 2;

interface ExpandableListProps {
  expandLabel: string;
  children: ReactNode[];
}

export function ExpandableList({ expandLabel, children }: ExpandableListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChildren = isExpanded ? children : children.slice(0, COLLAPSED_ITEM_COUNT);
  return (
    <>
      {visibleChildren}
      {visibleChildren.length < children.length && (
        <Button
          isCompact
          variant="outline"
          label={expandLabel}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
