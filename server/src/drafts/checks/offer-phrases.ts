export const offerKinds = ['refund', 'discount', 'gift'] as const;
export type OfferKind = (typeof offerKinds)[number];

/**
 * How each language makes an offer, in lower case. A word with an everyday sense ("feel free",
 * "remise en forme", "tus palabras son un regalo") is listed only inside the phrases that offer.
 */
export const offerPhrases: Record<string, Record<OfferKind, RegExp[]>> = {
  en: {
    refund: [/\b(refund|reimburs|money[ -]back|compensate you|as compensation|pay you back)/],
    discount: [
      /\b(discount|coupon|voucher|promo(tion(al)?)? code|(half|reduced|special)[ -]price)/,
      /\b(store credit|(half|%) off|off your next|waive)/,
    ],
    gift: [
      /\b(complimentary(?! (words|review|comments|remarks|feedback))|on the house|our treat)/,
      /\b(for free|free of charge|(at no|without) (extra )?(cost|charge))\b/,
      /\bgift (card|certificate)|\b(meal|bowl|lunch|dinner|drinks?|dessert|coffee|round) on us\b/,
      /(?<!\b(that|this|mistakes?|fault|error|delay|wait))( is| are| be|['’]s) on us\b/,
      /\b(a|an extra|one|two|your|some|you|get) free (?!time|moment|minute|day|evening|afternoon|weekend|table|seat|spot|range|to\b)/,
      /(?<!-|gluten |sugar |dairy |alcohol |nut |caffeine )\bfree (meal|drink|dessert|coffee|bowl|lunch|dinner|appetizer|starter|side|topping|gyoza|ramen|beer|night|stay|upgrade|session|treatment|haircut|gift|sample|replacement)/,
      /\bnext [^.!?]{0,30}\b(is|be) free(?! (of|from))\b|\btreat you to\b/,
      /\b(give|offer|send) you an? (\w+ )?(gift|present)|\ba (\w+ )?gift (for you\b|waiting|on your next)/,
    ],
  },
  ja: {
    refund: [/返金|払い?戻|(お代|代金|料金|全額)[をは]?お返し|弁償/],
    discount: [/割り?引|値引|クーポン|半額|優待|特別価格|[%円]オフ|(食事|サービス|商品|ギフト)券/],
    gift: [
      /無料|無償|進呈|贈呈|粗品|お詫びの(品|[し印])|(お代|代金|料金)は(いただ|頂)きません/,
      /(プレゼント|サービス|おまけ|ご馳走|ごちそう)(いたし|致し|します|させて)/,
      /(?<!連絡|電話|返信|案内|メール|返事)を差し上げ|(プレゼント|特典)を(ご用意|お渡し|お付け)/,
    ],
  },
  es: {
    refund: [/reembols|dev(olv|uelv|oluci)\S* (\S+ ){0,2}(dinero|importe|pago)|compensar[tl]e/],
    discount: [/descuento|cup[oó]n|rebaja|mitad de precio|precio especial|\bun vale\b|\b2x1\b/],
    gift: [
      /gratis|gratuit|sin (coste|costo|cargo)|obsequi|invita la casa|la casa invita/,
      /(cuenta|cortesía) de la casa|\b(te|le|les|os) (regal|invita(re)?mos a (un|una|los|la)\b)/,
      /\b(regalar|invitar)(te|le|les|os) (a )?un|corre\S* (de|por) nuestra cuenta|\bde regalo\b/,
    ],
  },
  fr: {
    refund: [/rembours|dédommag|geste commercial/],
    discount: [/(une|de) (réduction|remise)(?! (du|des|en) )|rabais|bon d['’]achat|moitié prix/],
    gift: [
      /gratuit|sans frais|(bon|carte|chèque)[ -]cadeau|\b(sera|seront|est|sont) offert/,
      /(dessert|café|verre|boisson|repas|apéritif|nuit)s? offert|offerte?s? par la maison/,
      /vous offr\S+ (une?|le|la|des|votre) (petit |prochain )?(dessert|café|verre|boisson|repas|apéritif|nuit|cadeau|bol|plat|entrée|séance|gyoza)/,
    ],
  },
  de: {
    refund: [/erstatt|geld zurück|entschädig/],
    discount: [/rabatt|gutschein|nachlass\b|(?<!üb)ermäßig|halben preis/],
    gift: [/gratis|kostenlos|kostenfrei|aufs haus|spendier|(kleines|als) geschenk/],
  },
  it: {
    refund: [/rimbors|risarci/],
    discount: [/\bscont[oi]\b|metà prezzo|\bun buono\b/],
    gift: [/gratis|gratuit|in omaggio|offre la casa|offert[oa] dalla casa|\b(le|ti|vi) regal/],
  },
  pt: {
    refund: [/reembols|estorn|ressarc|devol\S+ (\S+ ){0,2}(dinheiro|valor)/],
    discount: [/descontos?\b|cupom|cupão|metade do preço/],
    gift: [/grátis|gratuit|de graça|sem custo|(conta|cortesia) da casa|de (cortesia|brinde)/],
  },
  nl: {
    refund: [/terugbetal|geld terug|vergoed|terugstort/],
    discount: [/\bkorting|(waarde|tegoed|cadeau)bon|halve prijs/],
    gift: [/gratis|kosteloos|van het huis/],
  },
  ro: {
    refund: [/ramburs|banii înapoi|(return|restitu)\S+ (banii|suma)/],
    discount: [/\b(o|de) reducere\b|cupon|jumătate de preț/],
    gift: [/gratis|gratuit|din partea casei|\boferi\S* (un )?cadou/],
  },
  pl: {
    refund: [/zwr[oó]\S+ (\S+ )?(pieni|koszt)/],
    discount: [/rabat|zniżk|kupon/],
    gift: [/gratis|za darmo|darmow|bezpłatn|na nasz koszt/],
  },
  ru: {
    refund: [/(возврат|верн[её]м|вернуть)\S* (\S+ )?(ден[еь]г|средств|стоимост)|возме[сщ]|компенс/],
    discount: [/скидк|купон|промокод|ваучер|полцены/],
    gift: [/бесплатн|в подарок|за (наш сч[её]т|сч[её]т заведения)|угостим/],
  },
  tr: {
    refund: [/\biade/],
    discount: [/ndirim|kupon|yarı fiyat/],
    gift: [/ücretsiz|bedava|(hediye|ikram) (ed|et|çeki)|ikramımız/],
  },
  id: {
    refund: [/pengembalian (dana|uang)|uang (anda )?kembali|embalikan uang|ganti rugi/],
    discount: [/diskon|potongan harga|kupon|voucer|setengah harga/],
    gift: [/gratis|cuma-cuma|tanpa biaya|beri(kan)? (anda )?hadiah/],
  },
  vi: {
    refund: [/hoàn (lại )?tiền|hoàn trả|bồi thường/],
    discount: [/giảm giá|chiết khấu|ưu đãi|khuyến m[ãạ]i/],
    gift: [/miễn phí|quà tặng|tặng (bạn|quý khách|anh|chị)/],
  },
  th: {
    refund: [/คืนเงิน|ชดเชย/],
    discount: [/ส่วนลด|ลดราคา|คูปอง|บัตรก.{1,2}นัล|ครึ่งราคา/],
    gift: [/(?<!กลูเตน)ฟรี|ของแถม|มอบของขวัญ|ไม่(มี|คิด|เสีย)ค่าใช้จ่าย/],
  },
  ko: {
    refund: [/환불|환급|보상해/],
    discount: [/할인|쿠폰|반값|상품권/],
    gift: [/무료|공짜|증정|사은품|(서비스로|선물[을로]) ?(드리|드릴|드립|제공|준비)/],
  },
  zh: {
    refund: [/退[款费費钱錢还還]|[赔賠补補][偿償]/],
    discount: [/折扣|打折|[优優]惠|半[价價]|(代金|折[价價]|[礼禮])券|[一二三四五六七八九]折/],
    gift: [/免[费費单單]|[赠贈][送品]|送[您你]一|小[礼禮][物品]|招待[您你]一/],
  },
  ar: {
    refund: [/استرداد|(إعادة|رد) المبلغ|تعويض/],
    discount: [/خصم|تخفيض|قسيمة|كوبون/],
    gift: [/مجان|على حسابنا/],
  },
  hi: {
    refund: [/रिफ़?ंड|पैसे वापस/],
    discount: [/डिस्काउंट|कूपन|की छूट|छूट दे/],
    gift: [/मुफ़?्त|नि[ः:]शुल्क/],
  },
};

/** For a language that is not listed: the loan words that many share. */
export const commonOfferPhrases: Record<OfferKind, RegExp[]> = {
  refund: [/\b(refund|refusjon|återbetal|reembors)/],
  discount: [/\b(rabatt?|kup[oó]n|popust|sleva|descompte|diskaun)/],
  gift: [/\b(gratis|gratuït|besplatn|zdarma|percuma)/],
};

/** "Free parking" describes the place, and offers nothing. */
export const AMENITY =
  /wi-?fi|wlan|parking|aparcamiento|estaciona|parkpl|parken|parkeer|parcheggio|parcare|otopark|parkir|парковк|đỗ xe|駐車|停[车車]|주차|와이파이|ที่จอดรถ/;

export const NEGATION =
  /\b(no(?! (extra )?(cost|charge))|not|never|cannot|unable|nunca|pas|jamais|nicht|keine?|non|não|niet|geen|tidak)\b|n['’]t\b|(^|\s)не\s|(?<!ござい|あり|すみ|いただき|頂き)ません|[しきわれ]ない|不可|かねま|[无無]法|不[能提]|없|않/;
