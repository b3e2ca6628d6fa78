from anniversaries.tests.factories import AnniversaryFactory

ROW_FACTORIES = {"/anniversaries/{id}": AnniversaryFactory}
