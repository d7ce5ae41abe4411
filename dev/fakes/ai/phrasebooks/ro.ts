import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'ro',
  lines: {
    greeting: ['Bună ziua, {{name}}!'],
    opening: [
      'Vă mulțumim pentru recenzie.',
      'Mulțumim mult că v-ați făcut timp să ne scrieți.',
      'Apreciem că ne-ați împărtășit impresiile.',
      'Am citit comentariul cu atenție și vă suntem recunoscători.',
    ],
    rating: ['Vă mulțumim pentru nota acordată.'],
    glad: [
      'Ne bucurăm mult că v-ați simțit bine.',
      'Cuvintele dumneavoastră încurajează întreaga echipă.',
      'Nimic nu ne face mai fericiți decât un astfel de mesaj.',
    ],
    praised: ['Ne pare bine că ați apreciat {topic}.'],
    keyword: [
      'Când vine vorba de {keyword}, punem tot sufletul.',
      'Recomandarea noastră pentru data viitoare: {keyword}.',
    ],
    closing: [
      'Abia așteptăm să vă revedem.',
      'Treceți pe la noi oricând sunteți în zonă.',
      'Ușa noastră vă este mereu deschisă.',
      'Vom face totul ca următoarea vizită să fie la fel de reușită.',
    ],
    sorry: [
      'Ne pare sincer rău pentru {topic}.',
      'Vă rugăm să primiți scuzele noastre pentru {topic}.',
    ],
    promise: [
      'Luăm în serios observațiile dumneavoastră.',
      'Vom discuta situația cu toată echipa.',
      'Nu acesta este nivelul pe care ni-l dorim.',
    ],
    hope: [
      'Sperăm să avem ocazia să facem lucrurile mai bine.',
      'Dacă doriți să ne spuneți mai multe, contactați-ne.',
    ],
    late: ['Ne scuzați că răspundem cu întârziere.'],
    warm: ['Mesajul dumneavoastră înseamnă foarte mult pentru fiecare dintre noi.'],
    formal: ['Vă adresăm sincere mulțumiri și vă stăm la dispoziție.'],
    terrace: ['Terasa noastră se deschide în mai.'],
  },
  topics: {
    quality: 'calitatea',
    service: 'servirea',
    waiting: 'timpul de așteptare',
    price: 'prețurile',
    cleanliness: 'curățenia',
    atmosphere: 'atmosfera',
    location: 'amplasarea',
    facilities: 'dotările',
    booking: 'gestionarea rezervării',
    visit: 'experiența avută',
  },
};
