export * from './Calculation';
export * from './evaluateExpression';
export * from './extractExpression';
