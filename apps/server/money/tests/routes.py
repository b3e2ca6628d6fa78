from money.tests.factories import TransactionFactory

ROW_FACTORIES = {"/transactions/{id}": TransactionFactory}
