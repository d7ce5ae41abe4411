/** What a form shows under a listing field or a menu line that is refused. */
export const listingProblems = {
  hasLink: {
    ja: '説明文にURLは入れられません。「ウェブサイト」の欄に入力してください。',
    en: 'Google allows no web address in a description. Put it under Website.',
    es: 'Google no admite direcciones web en la descripción. Ponla en Sitio web.',
  },
  notAPhone: {
    ja: '電話番号をひとつ、市外局番から入力してください。',
    en: 'Enter one full phone number, with its area code.',
    es: 'Escribe un solo número de teléfono completo.',
  },
  notAWebsite: {
    ja: 'example.com の形式で入力してください。',
    en: 'Enter an address like example.com.',
    es: 'Escribe una dirección como ejemplo.com.',
  },
  notADate: { ja: '日付を選んでください。', en: 'Choose a date.', es: 'Elige una fecha.' },
  pastDate: {
    ja: '今日以降の日付を選んでください。',
    en: 'Choose today or a later day.',
    es: 'Elige hoy o un día posterior.',
  },
  notATime: { ja: '時刻を選んでください。', en: 'Choose a time.', es: 'Elige una hora.' },
  noHours: {
    ja: '営業時間を1つ以上追加してください。',
    en: 'Add the hours in which you are open.',
    es: 'Añade las horas en las que abres.',
  },
  overlap: {
    ja: '時間帯が重なっています。日付をまたぐ時間帯もご確認ください。',
    en: 'Some of these hours overlap. Check those that run past midnight too.',
    es: 'Hay horarios que se solapan. Revisa también los que pasan de medianoche.',
  },
  specialTooLong: {
    ja: '特別営業時間は24時間未満とし、翌日の11:59までに終えてください。',
    en: 'Special hours must last under 24 hours and end by 11:59 the next morning.',
    es: 'Un horario especial debe durar menos de 24 horas y acabar antes del mediodía siguiente.',
  },
  noPrice: {
    ja: '価格が見つかりません。品名のあとに入力してください。',
    en: 'No price was found. Put it after the name.',
    es: 'No se encuentra el precio. Escríbelo después del nombre.',
  },
  noName: {
    ja: '品名が見つかりません。価格の前に入力してください。',
    en: 'No name was found. Put it before the price.',
    es: 'No se encuentra el nombre. Escríbelo antes del precio.',
  },
  aTotal: {
    ja: '合計の行は追加しません。',
    en: 'This is a total, not an item.',
    es: 'Es un total, no un artículo.',
  },
  severalPrices: {
    ja: 'どの数字が価格か判断できません。価格は1行に1つとし、通貨の記号か単位を付けてください。',
    en: 'More than one number could be the price. Give a line one price, with its currency sign.',
    es: 'Hay varios números que podrían ser el precio. Pon uno por línea, con su símbolo de moneda.',
  },
};
