import { Children, type ReactNode } from 'react';
import { GroupLabel } from '@/shared/components/GroupLabel';
import { Panel } from '@/shared/components/Panel';

/** A labelled card, with one row for each child. */
export function Group({ title, children }: { title: string; children: ReactNode }) {
  const last = Children.count(children) - 1;
  return (
    <>
      <GroupLabel>{title}</GroupLabel>
      {Children.map(children, (row, index) => (
        <Panel first={index === 0} last={index === last}>
          {row}
        </Panel>
      ))}
    </>
  );
}
