import type { Phrasebook } from './story';

/** Sentences that fit every trade. */
export const anyShop: Phrasebook = {
  languages: [
    ['en', 35],
    ['ja', 30],
    ['es', 25],
    ['fr', 10],
  ],
  occasions: [
    {
      en: 'A friend told me about this place.',
      ja: '友人の紹介で伺いました。',
      es: 'Me lo recomendó una amiga.',
      fr: 'Une amie m’a conseillé cette adresse.',
    },
    { en: 'First time here.', ja: '初めて利用しました。', es: 'Era mi primera vez aquí.' },
    {
      en: 'Went on a Saturday morning.',
      ja: '土曜の午前中に行きました。',
      es: 'Fui un sábado por la mañana.',
      fr: 'Nous y sommes allés un samedi matin.',
    },
    {
      en: 'I live just around the corner.',
      ja: '近所に住んでいます。',
      es: 'Vivo a la vuelta de la esquina.',
    },
  ],
  praise: [
    {
      topic: 'service',
      remarks: [
        {
          en: 'Everyone was friendly from the moment I walked in.',
          ja: '入った瞬間から、皆さんとても親切でした。',
          es: 'Fueron encantadores desde que entré por la puerta.',
          fr: 'Tout le monde a été charmant dès mon arrivée.',
        },
        {
          en: 'They took the time to explain the options and were never pushy.',
          ja: '押しつけがましくなく、時間をかけて説明してくれました。',
          es: 'Te explican las opciones con calma y sin agobiar.',
        },
        {
          en: 'They remember their regulars by name.',
          ja: '常連の名前をちゃんと覚えていてくれます。',
          es: 'Se saben el nombre de los clientes habituales.',
        },
      ],
      answer: {
        en: 'The team will be so pleased to read this.',
        ja: 'スタッフにとって何よりの励みになります。',
        es: 'Al equipo le va a encantar leer esto.',
        fr: 'L’équipe sera ravie de vous lire.',
      },
    },
    {
      topic: 'cleanliness',
      remarks: [
        {
          en: 'The whole place is spotless.',
          ja: '店内は隅々まで清潔です。',
          es: 'El local está impecable.',
          fr: 'Les lieux sont d’une propreté impeccable.',
        },
        {
          en: 'Tidy and clearly well looked after.',
          ja: '整頓されていて、手入れが行き届いています。',
          es: 'Todo ordenado y muy bien cuidado.',
        },
      ],
      answer: {
        en: 'We put a lot of care into the place and are glad it shows.',
        ja: '気持ちよくお過ごしいただけたようで何よりです。',
        es: 'Cuidamos mucho el local y nos alegra que se note.',
        fr: 'Nous prenons grand soin des lieux, merci de l’avoir remarqué.',
      },
    },
    {
      topic: 'price',
      remarks: [
        {
          en: 'Very fair prices for this quality.',
          ja: 'この質でこの値段は良心的です。',
          es: 'Muy buen precio para la calidad que ofrecen.',
          fr: 'Des prix très corrects pour cette qualité.',
        },
        {
          en: 'It cost less than I expected.',
          ja: '思っていたより安く済みました。',
          es: 'Me salió más barato de lo que esperaba.',
        },
      ],
      answer: {
        en: 'We work hard to keep it that way.',
        ja: 'これからもご満足いただけるよう努めてまいります。',
        es: 'Trabajamos para que siga siendo así.',
        fr: 'Nous faisons tout pour que cela dure.',
      },
    },
    {
      topic: 'location',
      remarks: [
        {
          en: 'Easy to find, two minutes from the station.',
          ja: '駅から徒歩2分で、場所も分かりやすいです。',
          es: 'Fácil de encontrar, a dos minutos del metro.',
          fr: 'Facile à trouver, à deux minutes du métro.',
        },
      ],
      answer: {
        en: 'We are fond of our corner of town too.',
        ja: '迷わずお越しいただけて安心しました。',
        es: 'A nosotros también nos encanta nuestra calle.',
        fr: 'Nous aussi, nous aimons beaucoup notre rue.',
      },
    },
  ],
  grievances: [
    {
      topic: 'waiting',
      reason: {
        en: 'A long wait to be served',
        ja: '対応までの待ち時間が長かった',
        es: 'Tardaron mucho en atender',
      },
      remarks: [
        {
          en: 'It took twenty minutes for anyone to come over.',
          ja: '声をかけてもらうまで20分かかりました。',
          es: 'Tardaron veinte minutos en atendernos.',
          fr: 'Il a fallu vingt minutes pour qu’on s’occupe de nous.',
        },
        {
          en: 'At busy times they are short of hands and everything drags.',
          ja: '混雑時は人手が足りず、何をするにも時間がかかります。',
          es: 'En hora punta falta personal y todo va muy lento.',
        },
      ],
      answer: {
        en: 'We are sorry to have kept you waiting and are reviewing our busiest shifts.',
        ja: 'お待たせして申し訳ございません。混雑時の体制を見直します。',
        es: 'Sentimos haberte hecho esperar; estamos revisando los turnos con más gente.',
        fr: 'Pardon pour cette attente ; nous revoyons nos équipes aux heures de pointe.',
      },
    },
    {
      topic: 'price',
      reason: { en: 'Unhappy with the price', ja: '料金に不満', es: 'Descontento con el precio' },
      remarks: [
        {
          en: 'Prices have gone up a lot lately.',
          ja: '最近かなり値上がりしました。',
          es: 'Últimamente han subido mucho los precios.',
        },
        {
          en: 'I was charged for an extra that nobody had mentioned.',
          ja: '説明のなかった追加料金を請求されました。',
          es: 'Me cobraron un suplemento del que nadie me avisó.',
          fr: 'On m’a facturé un supplément dont personne n’avait parlé.',
        },
      ],
      answer: {
        en: 'We are sorry for the surprise and will make our prices clearer.',
        ja: 'ご説明が足りず申し訳ございません。料金をより分かりやすくご案内いたします。',
        es: 'Sentimos la sorpresa; vamos a indicar mejor los precios.',
        fr: 'Désolés pour cette surprise ; nous afficherons nos prix plus clairement.',
      },
    },
    {
      topic: 'atmosphere',
      reason: { en: 'It was too noisy', ja: '店内が騒がしかった', es: 'Había demasiado ruido' },
      remarks: [
        {
          en: 'It was so noisy that we could hardly talk.',
          ja: '騒がしくて、会話もままなりませんでした。',
          es: 'Había tanto ruido que casi no podíamos hablar.',
        },
      ],
      answer: {
        en: 'We apologise for the noise and are looking for ways to soften it.',
        ja: '落ち着かない環境で申し訳ございません。対策を検討いたします。',
        es: 'Perdona el ruido; estamos buscando cómo amortiguarlo.',
      },
    },
  ],
};
