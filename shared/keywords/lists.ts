/** Cuts text at its commas and line breaks. The comma in `1,000` separates nothing. */
export const splitList = (text: string): string[] => text.split(/[\n、､]|[,，](?!\p{Nd})/u);
