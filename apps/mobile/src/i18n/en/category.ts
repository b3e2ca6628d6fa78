import type { category as vi } from '../vi/category';

export const category: typeof vi = {
  food: 'Food',
  transport: 'Transport',
  shopping: 'Shopping',
  bills: 'Bills',
  housing: 'Housing',
  health: 'Health',
  education: 'Education',
  entertainment: 'Leisure',
  family: 'Family',
  gifts: 'Gifts',
  salary: 'Salary',
  bonus: 'Bonus',
  investment: 'Investing',
  other: 'Other',
};
