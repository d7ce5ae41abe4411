import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'zh-Hans',
  lines: {
    greeting: ['{{name}}，您好！'],
    opening: [
      '感谢您的评价。',
      '非常感谢您抽出时间给我们留言。',
      '谢谢您与我们分享感受。',
      '我们认真读了您的评论，十分感激。',
    ],
    rating: ['感谢您给我们评分。'],
    glad: [
      '很高兴您度过了愉快的时光。',
      '您的话语是对整个团队的鼓励。',
      '没有什么比这样的留言更让我们开心。',
    ],
    praised: ['很荣幸您对{topic}感到满意。'],
    keyword: ['我们在{keyword}上倾注了很多心思。', '下次也推荐您试试{keyword}。'],
    closing: [
      '期待与您再次见面。',
      '路过附近时，欢迎随时进来坐坐。',
      '我们的大门永远为您敞开。',
      '我们会努力让您下次同样满意。',
    ],
    sorry: ['关于{topic}，我们深感抱歉。', '请接受我们就{topic}表达的歉意。'],
    promise: [
      '我们会认真对待您的意见。',
      '我们将与全体员工一起检讨。',
      '这没有达到我们追求的标准。',
    ],
    hope: ['希望还有机会为您做得更好。', '如果您愿意告诉我们更多，请与我们联系。'],
    late: ['很抱歉这么晚才给您答复。'],
    warm: ['收到您的消息，对我们每个人都意义重大。'],
    formal: ['谨致诚挚谢意，我们将继续竭诚为您服务。'],
    terrace: ['我们的露台将于五月开放。'],
  },
  topics: {
    quality: '品质',
    service: '服务',
    waiting: '等候时间',
    price: '价格',
    cleanliness: '卫生',
    atmosphere: '环境氛围',
    location: '位置',
    facilities: '设施',
    booking: '预约安排',
    visit: '这次的经历',
  },
};
