from journal.tests.factories import JournalEntryFactory

ROW_FACTORIES = {"/journal-entries/{id}": JournalEntryFactory}
