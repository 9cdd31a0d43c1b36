export const progress = {
  weekdays: { mon: 'Mo', tue: 'Di', wed: 'Mi', thu: 'Do', fri: 'Fr', sat: 'Sa', sun: 'So' },
  starDay_one: '{{weekday}}: {{count}} Stern',
  starDay_other: '{{weekday}}: {{count}} Sterne',
  today: 'Heute',
  thisWeek: 'Diese Woche',
} as const;

export const report = {} as const;
