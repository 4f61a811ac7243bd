export default {
  items_pending: {
    status: 409,
    en: 'Some parts or extra work still await the owner’s decision.',
    hi: 'कुछ पार्ट या अतिरिक्त काम पर मालिक का फ़ैसला बाकी है।',
  },
};
