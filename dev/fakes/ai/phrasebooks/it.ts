import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'it',
  lines: {
    greeting: ['Buongiorno {{name}},'],
    opening: [
      'Grazie per la sua recensione.',
      'Grazie mille per aver trovato il tempo di scriverci.',
      'Le siamo grati per aver condiviso le sue impressioni.',
      'Abbiamo letto il suo commento con attenzione e la ringraziamo.',
    ],
    rating: ['Grazie per la sua valutazione.'],
    glad: [
      'Siamo felici che abbia trascorso un bel momento.',
      'Le sue parole sono un vero incoraggiamento per tutta la squadra.',
      'Niente ci rende più contenti di un messaggio come il suo.',
    ],
    praised: ['Ci fa piacere che abbia apprezzato {topic}.'],
    keyword: [
      'In fatto di {keyword}, ci mettiamo tutto il cuore.',
      'Il nostro consiglio per la prossima volta: {keyword}.',
    ],
    closing: [
      'Non vediamo l’ora di rivederla.',
      'Passi pure a trovarci quando è in zona.',
      'La nostra porta per lei è sempre aperta.',
      'Faremo di tutto perché la prossima visita sia altrettanto piacevole.',
    ],
    sorry: [
      'Siamo davvero dispiaciuti per {topic}.',
      'La preghiamo di accettare le nostre scuse per {topic}.',
    ],
    promise: [
      'Prendiamo molto sul serio le sue osservazioni.',
      'Ne parleremo con tutta la squadra.',
      'Non è questo il livello a cui puntiamo.',
    ],
    hope: [
      'Speriamo di avere l’occasione di fare meglio.',
      'Se desidera dirci di più, ci contatti.',
    ],
    late: ['Ci scusi se rispondiamo in ritardo.'],
    warm: ['Leggerla significa davvero molto per ognuno di noi.'],
    formal: ['La ringraziamo sentitamente e restiamo a sua disposizione.'],
    terrace: ['La nostra terrazza apre a maggio.'],
  },
  topics: {
    quality: 'la qualità',
    service: 'il servizio',
    waiting: 'i tempi di attesa',
    price: 'i prezzi',
    cleanliness: 'la pulizia',
    atmosphere: 'l’atmosfera',
    location: 'la posizione',
    facilities: 'la struttura',
    booking: 'la gestione della prenotazione',
    visit: 'la sua esperienza',
  },
};
