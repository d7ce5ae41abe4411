/** The row of a query that always gives one, such as an aggregate without GROUP BY. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The query gave no row');
  return row;
}
