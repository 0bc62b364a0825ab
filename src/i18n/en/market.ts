export const market = {title: 'Gold'} as const;
