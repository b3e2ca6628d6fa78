import type { picker as vi } from '../vi/picker';

export const picker: typeof vi = {
  title: 'Who is joining you?',
  subtitle: 'Pick up to 3 assistants. Change them any time.',
  sharedSkills: 'They all set reminders, know the lunar calendar, keep a journal and do sums.',
  save: 'Save and come in · {{selectedCount}}/{{maximum}}',
  maximum: { title: 'Turn one off first', message: 'Up to 3 assistants can be on at once.' },
  minimum: { title: 'Keep one assistant on', message: 'You need at least 1 to chat with.' },
};
