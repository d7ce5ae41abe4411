import type { Phrasebook } from '../phrasebook';

export const phrasebook: Phrasebook = {
  language: 'vi',
  lines: {
    greeting: ['Xin chào {{name}},'],
    opening: [
      'Cảm ơn quý khách đã viết đánh giá.',
      'Chân thành cảm ơn quý khách đã dành thời gian viết cho chúng tôi.',
      'Chúng tôi trân trọng những cảm nhận được chia sẻ.',
      'Chúng tôi đã đọc kỹ nhận xét này và rất biết ơn.',
    ],
    rating: ['Cảm ơn quý khách đã chấm điểm.'],
    glad: [
      'Chúng tôi rất vui vì quý khách đã có khoảng thời gian dễ chịu.',
      'Những lời này là nguồn động viên lớn cho cả đội ngũ.',
      'Không gì làm chúng tôi hạnh phúc hơn một lời nhắn như vậy.',
    ],
    praised: ['Thật vui khi quý khách hài lòng về {topic}.'],
    keyword: [
      'Chúng tôi đặt trọn tâm huyết vào {keyword}.',
      'Gợi ý của chúng tôi cho lần sau: {keyword}.',
    ],
    closing: [
      'Rất mong sớm được gặp lại.',
      'Khi nào ở gần đây, mời quý khách ghé qua.',
      'Cửa của chúng tôi luôn rộng mở.',
      'Chúng tôi sẽ cố gắng để lần tới cũng trọn vẹn như vậy.',
    ],
    sorry: [
      'Chúng tôi thành thật xin lỗi về {topic}.',
      'Mong quý khách nhận lời xin lỗi liên quan đến {topic}.',
    ],
    promise: [
      'Chúng tôi nghiêm túc tiếp thu góp ý này.',
      'Chúng tôi sẽ trao đổi với toàn thể nhân viên.',
      'Đây không phải là tiêu chuẩn mà chúng tôi hướng tới.',
    ],
    hope: [
      'Hy vọng chúng tôi có cơ hội làm tốt hơn.',
      'Nếu muốn chia sẻ thêm, xin hãy liên hệ với chúng tôi.',
    ],
    late: ['Xin lỗi vì đã trả lời muộn.'],
    warm: ['Lời nhắn của quý khách thật sự ý nghĩa với mỗi người chúng tôi.'],
    formal: ['Chúng tôi xin trân trọng cảm ơn và luôn sẵn sàng phục vụ.'],
    terrace: ['Sân hiên của chúng tôi mở cửa vào tháng Năm.'],
  },
  topics: {
    quality: 'chất lượng',
    service: 'cách phục vụ',
    waiting: 'thời gian chờ',
    price: 'giá cả',
    cleanliness: 'vệ sinh',
    atmosphere: 'không gian',
    location: 'vị trí',
    facilities: 'tiện nghi',
    booking: 'việc đặt chỗ',
    visit: 'trải nghiệm vừa qua',
  },
};
