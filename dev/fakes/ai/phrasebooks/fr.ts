import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'fr',
  lines: {
    greeting: ['Bonjour {{name}},'],
    opening: [
      'Merci beaucoup pour votre avis.',
      'Un grand merci d’avoir pris le temps de nous écrire.',
      'Nous vous remercions d’avoir partagé vos impressions.',
      'Nous avons lu votre commentaire avec attention et vous en remercions.',
    ],
    rating: ['Merci beaucoup pour votre note.'],
    glad: [
      'Nous sommes ravis que vous ayez passé un bon moment.',
      'Vos mots sont un bel encouragement pour toute l’équipe.',
      'Rien ne nous fait plus plaisir qu’un message comme le vôtre.',
    ],
    praised: ['Nous sommes heureux que vous ayez apprécié {topic}.'],
    keyword: [
      'Côté {keyword}, nous y mettons tout notre cœur.',
      'Notre suggestion pour la prochaine fois : {keyword}.',
    ],
    closing: [
      'Au plaisir de vous revoir bientôt.',
      'N’hésitez pas à passer quand vous serez dans le quartier.',
      'Notre porte vous sera toujours ouverte.',
      'Nous ferons tout pour que votre prochaine visite soit aussi réussie.',
    ],
    sorry: [
      'Nous sommes sincèrement désolés pour {topic}.',
      'Veuillez accepter nos excuses concernant {topic}.',
    ],
    promise: [
      'Nous prenons vos remarques très au sérieux.',
      'Nous allons en parler avec toute l’équipe.',
      'Ce n’est pas le niveau que nous visons.',
    ],
    hope: [
      'Nous espérons avoir l’occasion de faire mieux.',
      'Si vous souhaitez nous en dire plus, contactez-nous.',
    ],
    late: ['Veuillez nous excuser de répondre si tard.'],
    warm: ['Vous lire compte vraiment beaucoup pour chacun d’entre nous.'],
    formal: [
      'Nous vous prions d’agréer nos sincères remerciements et restons à votre disposition.',
    ],
    terrace: ['Notre terrasse ouvre en mai.'],
  },
  topics: {
    quality: 'la qualité',
    service: 'le service',
    waiting: 'le temps d’attente',
    price: 'les prix',
    cleanliness: 'la propreté',
    atmosphere: 'l’ambiance',
    location: 'l’emplacement',
    facilities: 'les équipements',
    booking: 'la gestion de la réservation',
    visit: 'votre expérience',
  },
};
