export default {
  call_unavailable: {
    status: 409,
    en: 'Calls are open from when a mechanic accepts until the job closes.',
    hi: 'कॉल की सुविधा मैकेनिक के काम स्वीकार करने से काम बंद होने तक रहती है।',
  },
  pin_unknown: { status: 404, en: 'That PIN is wrong or has expired.', hi: 'यह PIN गलत है या इसका समय खत्म हो गया है।' },
  request_resolved: {
    status: 409,
    en: 'Another admin has already dealt with this.',
    hi: 'दूसरे एडमिन इसे पहले ही निपटा चुके हैं।',
  },
  account_has_open_job: {
    status: 409,
    en: 'Booking {{reference}} is still open. You can delete your account once it has closed.',
    hi: 'बुकिंग {{reference}} अभी खुली है। उसके बंद होने के बाद आप खाता हटा सकते हैं।',
  },
  account_has_dues: {
    status: 409,
    en: '{{due, money}} is still due on booking {{reference}}. You can delete your account once it is paid.',
    hi: 'बुकिंग {{reference}} पर {{due, money}} बाकी है। भुगतान के बाद आप खाता हटा सकते हैं।',
  },
  account_has_refund: {
    status: 409,
    en: 'We still owe you a refund of {{amount, money}}. You can delete your account once it has reached you.',
    hi: 'हमें आपको {{amount, money}} लौटाने हैं। रकम मिलने के बाद आप खाता हटा सकते हैं।',
  },
  notice_report_answered: {
    en: 'About your report on {{service}}: {{answer}}',
    hi: '{{service}} पर आपकी शिकायत के बारे में: {{answer}}',
  },
};
