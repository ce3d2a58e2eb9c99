/** iOS and Android enlarge text themselves. */
export const textScale: number = 1;
