import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'nl',
  lines: {
    greeting: ['Beste {{name}},'],
    opening: [
      'Bedankt voor uw recensie.',
      'Hartelijk dank dat u de tijd nam om ons te schrijven.',
      'We waarderen het dat u uw ervaring deelt.',
      'We hebben uw opmerkingen aandachtig en dankbaar gelezen.',
    ],
    rating: ['Hartelijk dank voor uw beoordeling.'],
    glad: [
      'Wat fijn dat u het naar uw zin had.',
      'Uw woorden zijn een echte opsteker voor het hele team.',
      'Niets maakt ons blijer dan een bericht als het uwe.',
    ],
    praised: ['Leuk om te horen dat u {topic} waardeerde.'],
    keyword: [
      'Als het om {keyword} gaat, werken we met hart en ziel.',
      'Onze tip voor de volgende keer: {keyword}.',
    ],
    closing: [
      'We zien u graag weer terug.',
      'Loop gerust binnen als u in de buurt bent.',
      'U bent bij ons altijd welkom.',
      'We doen ons best om uw volgende bezoek net zo goed te maken.',
    ],
    sorry: ['Onze oprechte excuses voor {topic}.', 'Wij verontschuldigen ons voor {topic}.'],
    promise: [
      'We nemen uw opmerkingen serieus.',
      'We zullen dit met het hele team bespreken.',
      'Dit is niet het niveau waar we naar streven.',
    ],
    hope: [
      'We hopen op een kans om het beter te doen.',
      'Wilt u ons meer vertellen, neem dan contact op.',
    ],
    late: ['Excuses dat we zo laat reageren.'],
    warm: ['Van u horen betekent echt veel voor ieder van ons.'],
    formal: ['Wij danken u oprecht en blijven graag tot uw dienst.'],
    terrace: ['Ons terras gaat in mei open.'],
  },
  topics: {
    quality: 'de kwaliteit',
    service: 'de bediening',
    waiting: 'de wachttijd',
    price: 'de prijzen',
    cleanliness: 'de hygiëne',
    atmosphere: 'de sfeer',
    location: 'de ligging',
    facilities: 'de voorzieningen',
    booking: 'het verloop van de reservering',
    visit: 'uw ervaring',
  },
};
