/** Only a web page has a language to declare. @type {(language: string) => void} */
export const usePageLanguage = () => {};
