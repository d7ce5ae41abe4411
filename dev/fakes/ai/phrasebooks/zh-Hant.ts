import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'zh-Hant',
  lines: {
    greeting: ['{{name}}，您好！'],
    opening: [
      '感謝您的評論。',
      '非常感謝您撥空留言給我們。',
      '謝謝您與我們分享感受。',
      '我們仔細讀了您的留言，十分感激。',
    ],
    rating: ['感謝您給我們評分。'],
    glad: [
      '很高興您度過了愉快的時光。',
      '您的話語是對整個團隊的鼓勵。',
      '沒有什麼比這樣的留言更讓我們開心。',
    ],
    praised: ['很榮幸您對{topic}感到滿意。'],
    keyword: ['我們在{keyword}上投入了許多心思。', '下次也推薦您試試{keyword}。'],
    closing: [
      '期待與您再次見面。',
      '經過附近時，歡迎隨時進來坐坐。',
      '我們的大門永遠為您敞開。',
      '我們會努力讓您下次同樣滿意。',
    ],
    sorry: ['關於{topic}，我們深感抱歉。', '請接受我們就{topic}表達的歉意。'],
    promise: [
      '我們會認真看待您的意見。',
      '我們將與全體同仁一起檢討。',
      '這沒有達到我們追求的標準。',
    ],
    hope: ['希望還有機會為您做得更好。', '如果您願意告訴我們更多，請與我們聯絡。'],
    late: ['很抱歉這麼晚才給您答覆。'],
    warm: ['收到您的訊息，對我們每個人都意義重大。'],
    formal: ['謹致誠摯謝意，我們將繼續竭誠為您服務。'],
    terrace: ['我們的露台將於五月開放。'],
  },
  topics: {
    quality: '品質',
    service: '服務',
    waiting: '等候時間',
    price: '價格',
    cleanliness: '衛生',
    atmosphere: '環境氣氛',
    location: '地點',
    facilities: '設施',
    booking: '訂位安排',
    visit: '這次的經歷',
  },
};
