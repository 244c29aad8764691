import clsx from 'clsx';
import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...viewProps }: ViewProps) {
  return (
    <View
      className={clsx('overflow-hidden rounded-panel border border-border bg-surface', className)}
      {...viewProps}
    />
  );
}

function Separator() {
  return <View className="mx-3.5 h-px bg-border" />;
}

/** A card with a separator between its children. */
export function CardList({ children }: PropsWithChildren) {
  return (
    <Card>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

/** One row of a card whose rows are separate items of a virtualized list. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-border bg-surface',
        isFirst && 'rounded-t-panel border-t',
        // The padding replaces the border, because the list ignores a height change of one point.
        isLast ? 'rounded-b-panel border-b' : 'pb-px',
      )}
    >
      {!isFirst && <Separator />}
      {children}
    </View>
  );
}
