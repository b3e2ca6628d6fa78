from reminders.tests.factories import ReminderFactory

ROW_FACTORIES = {"/reminders/{id}": ReminderFactory}
