import { Children, Fragment } from 'react';
import Card from '../Card';
import Divider from '../Divider';

/** A card of rows with hairlines between them. Draws nothing without rows. */
export default function RowGroup({ children, ...rest }) {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card flush {...rest}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
