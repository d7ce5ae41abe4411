/** Spanish gives a language or a currency a capital only where its name stands alone or first. */
export const capitalised = (name: string) => name.replace(/^./, initial => initial.toUpperCase());
