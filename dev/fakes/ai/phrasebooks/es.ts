import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'es',
  lines: {
    greeting: ['Hola, {{name}}:'],
    opening: [
      'Gracias por su reseña.',
      'Muchas gracias por dedicar un momento a escribirnos.',
      'Le agradecemos que comparta su opinión.',
      'Hemos leído sus comentarios con atención y se los agradecemos.',
    ],
    rating: ['Muchas gracias por su valoración.'],
    glad: [
      'Nos alegra mucho que pasara un buen rato.',
      'Sus palabras animan de verdad a todo el equipo.',
      'Nada nos hace más felices que un mensaje como el suyo.',
    ],
    praised: ['Nos encanta saber que valoró {topic}.'],
    keyword: [
      'En cuestión de {keyword}, ponemos todo nuestro cariño.',
      'Nuestra sugerencia para la próxima vez: {keyword}.',
    ],
    closing: [
      'Esperamos volver a verle pronto.',
      'No dude en pasarse cuando esté por el barrio.',
      'Aquí siempre tendrá las puertas abiertas.',
      'Haremos lo posible para que su próxima visita sea igual de buena.',
    ],
    sorry: ['Sentimos de verdad lo ocurrido con {topic}.', 'Le pedimos disculpas por {topic}.'],
    promise: [
      'Nos tomamos muy en serio lo que nos cuenta.',
      'Lo revisaremos con todo el equipo.',
      'No es el nivel que queremos ofrecer.',
    ],
    hope: [
      'Ojalá tengamos ocasión de hacerlo mejor.',
      'Si quiere contarnos más, póngase en contacto con nosotros.',
    ],
    late: ['Perdone que hayamos tardado en responder.'],
    warm: ['Saber de usted significa muchísimo para cada uno de nosotros.'],
    formal: ['Reciba nuestro sincero agradecimiento; quedamos a su entera disposición.'],
    terrace: ['Nuestra terraza abre en mayo.'],
  },
  topics: {
    quality: 'la calidad',
    service: 'el servicio',
    waiting: 'el tiempo de espera',
    price: 'los precios',
    cleanliness: 'la limpieza',
    atmosphere: 'el ambiente',
    location: 'la ubicación',
    facilities: 'las instalaciones',
    booking: 'la gestión de la reserva',
    visit: 'su experiencia',
  },
};
