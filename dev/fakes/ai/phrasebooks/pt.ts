import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'pt',
  lines: {
    greeting: ['Olá, {{name}}!'],
    opening: [
      'Agradecemos a sua avaliação.',
      'Muito obrigado por dedicar um tempo para nos escrever.',
      'Ficamos gratos por compartilhar a sua opinião.',
      'Lemos o seu comentário com atenção e agradecemos.',
    ],
    rating: ['Muito obrigado pela sua nota.'],
    glad: [
      'Ficamos muito felizes que tenha passado um bom momento.',
      'As suas palavras são um grande incentivo para toda a equipe.',
      'Nada nos alegra mais do que uma mensagem como a sua.',
    ],
    praised: ['É ótimo saber que você apreciou {topic}.'],
    keyword: [
      'Quando o assunto é {keyword}, colocamos todo o nosso carinho.',
      'A nossa sugestão para a próxima vez: {keyword}.',
    ],
    closing: [
      'Esperamos ver você novamente em breve.',
      'Apareça sempre que estiver por perto.',
      'As nossas portas estarão sempre abertas.',
      'Faremos de tudo para que a próxima visita seja tão boa quanto esta.',
    ],
    sorry: [
      'Lamentamos muito o que aconteceu com {topic}.',
      'Pedimos desculpas pelo problema com {topic}.',
    ],
    promise: [
      'Levamos as suas observações muito a sério.',
      'Vamos conversar sobre isso com toda a equipe.',
      'Não é esse o padrão que buscamos.',
    ],
    hope: [
      'Esperamos ter a oportunidade de fazer melhor.',
      'Se quiser nos contar mais, entre em contato.',
    ],
    late: ['Desculpe a demora em responder.'],
    warm: ['Ter notícias suas significa muito para cada um de nós.'],
    formal: ['Apresentamos os nossos sinceros agradecimentos e permanecemos à disposição.'],
    terrace: ['O nosso terraço abre em maio.'],
  },
  topics: {
    quality: 'a qualidade',
    service: 'o atendimento',
    waiting: 'o tempo de espera',
    price: 'os preços',
    cleanliness: 'a limpeza',
    atmosphere: 'o ambiente',
    location: 'a localização',
    facilities: 'as instalações',
    booking: 'o processo de reserva',
    visit: 'a sua experiência',
  },
};
