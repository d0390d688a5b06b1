export const LANGUAGES = ['nb', 'en'];

/** Our language for a locale tag such as `nn-NO`, or for an Accept-Language header. */
export const languageFor = (tag) => (/^(nb|nn|no)\b/i.test(tag ?? '') ? 'nb' : 'en');
