export const { subtle } = crypto;
export const getRandomValues = crypto.getRandomValues.bind(crypto);

export const toBytes = (text: string) => new TextEncoder().encode(text);
export const toText = (bytes: ArrayBuffer) => new TextDecoder().decode(bytes);
