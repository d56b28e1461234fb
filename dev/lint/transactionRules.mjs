const CALLBACK = "CallExpression[callee.name='runTransaction'] > :function";

export const TRANSACTION_RESTRICTIONS = [
  {
    selector: "CallExpression[callee.property.name='transaction']",
    message: 'Call runTransaction, which repeats after a deadlock.',
  },
  {
    selector: [
      `${CALLBACK} :not(Property) > Identifier[name='db']`,
      `${CALLBACK} Property[value.name='db']`,
      `${CALLBACK} CallExpression > Identifier[name='dependencies']`,
    ].join(),
    message:
      'Pass the transaction. Transactions that wait for a second connection can exhaust the pool.',
  },
];
