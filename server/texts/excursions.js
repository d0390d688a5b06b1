import { formatDate } from '@solferd/rules/dateText.js';

const TEXTS = {
  en: {
    title: (name) => `${name}: new time or meeting place`,
    body: (date, time, place) => `We meet on ${date} at ${time}. Place: ${place}`,
  },
  nb: {
    title: (name) => `${name}: ny tid eller nytt oppmøtested`,
    body: (date, time, place) => `Vi møtes ${date} kl. ${time}. Sted: ${place}`,
  },
};

export function outingNotice({ name, date, time, meeting_place }, language) {
  const { title, body } = TEXTS[language];
  return {
    title: title(name[language]),
    body: body(formatDate(date, language, 'dayMonth'), time, meeting_place[language]),
  };
}
