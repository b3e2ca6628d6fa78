from money.tests.factories import (
    BudgetFactory,
    DebtFactory,
    DebtRepaymentFactory,
    SplitFactory,
    TransactionFactory,
)

ROW_FACTORIES = {
    "/budgets/{id}": BudgetFactory,
    "/debt-repayments/{id}": DebtRepaymentFactory,
    "/debts/{id}": DebtFactory,
    "/splits/{id}": SplitFactory,
    "/splits/{id}/payment": SplitFactory,
    "/transactions/{id}": TransactionFactory,
    "/transactions/{id}/restore": TransactionFactory,
}
