import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'de',
  lines: {
    greeting: ['Guten Tag {{name}},'],
    opening: [
      'Vielen Dank für Ihre Rezension.',
      'Herzlichen Dank, dass Sie sich die Zeit zum Schreiben genommen haben.',
      'Wir wissen es zu schätzen, dass Sie Ihre Eindrücke teilen.',
      'Ihren Kommentar haben wir aufmerksam und dankbar gelesen.',
    ],
    rating: ['Vielen Dank für Ihre Bewertung.'],
    glad: [
      'Es freut uns sehr, dass Sie eine schöne Zeit hatten.',
      'Ihre Worte sind ein echter Ansporn für das ganze Team.',
      'Nichts macht uns glücklicher als eine Nachricht wie Ihre.',
    ],
    praised: ['Schön, dass Sie {topic} loben.'],
    keyword: [
      'In Sachen {keyword} sind wir mit ganzem Herzen dabei.',
      'Unser Tipp für das nächste Mal: {keyword}.',
    ],
    closing: [
      'Wir freuen uns auf ein Wiedersehen.',
      'Schauen Sie gern vorbei, wenn Sie in der Nähe sind.',
      'Sie sind bei uns jederzeit willkommen.',
      'Wir tun alles, damit Ihr nächster Besuch ebenso gelingt.',
    ],
    sorry: [
      'Wir entschuldigen uns aufrichtig für {topic}.',
      'Bitte nehmen Sie unsere Entschuldigung für {topic} an.',
    ],
    promise: [
      'Wir nehmen Ihre Hinweise sehr ernst.',
      'Wir werden das im ganzen Team besprechen.',
      'Das entspricht nicht unserem Anspruch.',
    ],
    hope: [
      'Wir hoffen auf die Gelegenheit, es besser zu machen.',
      'Wenn Sie uns mehr erzählen möchten, melden Sie sich bitte.',
    ],
    late: ['Verzeihen Sie, dass wir erst jetzt antworten.'],
    warm: ['Von Ihnen zu hören, bedeutet uns allen wirklich viel.'],
    formal: ['Wir danken Ihnen verbindlich und stehen Ihnen weiterhin zur Verfügung.'],
    terrace: ['Unsere Terrasse öffnet im Mai.'],
  },
  topics: {
    quality: 'die Qualität',
    service: 'den Service',
    waiting: 'die Wartezeit',
    price: 'die Preise',
    cleanliness: 'die Sauberkeit',
    atmosphere: 'die Atmosphäre',
    location: 'die Lage',
    facilities: 'die Ausstattung',
    booking: 'den Ablauf der Reservierung',
    visit: 'diese Erfahrung',
  },
};
