export default {
  service_name_taken: {
    en: 'This category already has a service with this name.',
    hi: 'इस श्रेणी में इस नाम की सर्विस पहले से है।',
  },
  car_model_exists: { en: 'This model is already listed.', hi: 'यह मॉडल पहले से सूची में है।' },
  part_listed_twice: { en: 'A part is listed twice.', hi: 'एक पार्ट दो बार लिखा गया है।' },
  lines_too_long: {
    en: 'Use at most 20 lines, of up to 120 characters each.',
    hi: 'ज़्यादा से ज़्यादा 20 पंक्तियाँ लिखें, हर एक 120 अक्षरों तक।',
  },
  tax_code_invalid: { en: 'An HSN code has 4, 6 or 8 digits.', hi: 'HSN कोड 4, 6 या 8 अंकों का होता है।' },
  catalogue_not_empty: {
    status: 409,
    en: 'The sample catalogue can only be loaded into an empty one.',
    hi: 'नमूना कैटलॉग तभी लोड हो सकता है जब कैटलॉग खाली हो।',
  },
  prices_moved: {
    status: 409,
    en: 'Prices have changed since this preview. Nothing was imported. Choose the file again.',
    hi: 'इस झलक के बाद कीमतें बदल गई हैं। कुछ इंपोर्ट नहीं हुआ। फ़ाइल फिर से चुनें।',
  },
  price_file_too_long: {
    status: 413,
    en: 'A price file can have at most 20,000 rows.',
    hi: 'कीमतों की फ़ाइल में ज़्यादा से ज़्यादा 20,000 पंक्तियाँ हो सकती हैं।',
  },
  price_file_unreadable: {
    en: 'This file is neither UTF-8 text nor an XLSX workbook. Save it as “CSV UTF-8” or “Excel Workbook (.xlsx)”.',
    hi: 'यह फ़ाइल न UTF-8 टेक्स्ट है, न XLSX वर्कबुक। इसे “CSV UTF-8” या “Excel Workbook (.xlsx)” के रूप में सेव करें।',
  },
  price_file_no_header: {
    en: 'No header row was found. It needs a Service column and at least one of Hatch, Sedan, SUV and Luxury.',
    hi: 'हेडर की पंक्ति नहीं मिली। उसमें Service और Hatch, Sedan, SUV, Luxury में से कम से कम एक कॉलम होना चाहिए।',
  },
  price_file_empty: { en: 'The file has no services under its header.', hi: 'फ़ाइल में हेडर के नीचे कोई सर्विस नहीं है।' },
  price_file_two_sheets: {
    en: 'The sheets “{{first}}” and “{{second}}” both hold prices. Keep only one.',
    hi: '“{{first}}” और “{{second}}” दोनों शीट में कीमतें हैं। सिर्फ़ एक रखें।',
  },
  price_file_stray_cell: {
    en: 'Cell {{cell}} is far outside the table. Delete it.',
    hi: 'सेल {{cell}} तालिका से बहुत बाहर है। उसे हटाएँ।',
  },
  price_file_two_headers: {
    en: 'Row {{row}}: a second header has different columns. Keep one table in the file.',
    hi: 'पंक्ति {{row}}: दूसरे हेडर के कॉलम अलग हैं। फ़ाइल में एक ही तालिका रखें।',
  },
  price_file_column_twice: {
    en: 'Row {{row}}: the {{column}} column appears twice.',
    hi: 'पंक्ति {{row}}: {{column}} कॉलम दो बार है।',
  },
  price_file_quotes: {
    en: 'Row {{row}}: a quotation mark is out of place or never closed.',
    hi: 'पंक्ति {{row}}: एक उद्धरण चिह्न गलत जगह पर है या बंद नहीं हुआ।',
  },
  price_file_extra_cells: {
    en: 'Row {{row}} has more cells than the header. Put quotes around anything with a comma, such as "1,499".',
    hi: 'पंक्ति {{row}} में हेडर से ज़्यादा सेल हैं। कॉमा वाले मान को उद्धरण चिह्नों में रखें, जैसे "1,499"।',
  },
  price_file_no_name: {
    en: 'Row {{row}} has prices but no Service. Name the service, or delete the row if it is a total.',
    hi: 'पंक्ति {{row}} में कीमतें हैं पर Service नहीं। सर्विस का नाम लिखें, या यह जोड़ की पंक्ति हो तो इसे हटाएँ।',
  },
  price_file_bad_name: {
    en: 'Row {{row}}: the Service is over 80 characters long, or has invisible control characters. Type it again.',
    hi: 'पंक्ति {{row}}: Service 80 अक्षरों से लंबा है, या उसमें अदृश्य कंट्रोल अक्षर हैं। इसे फिर से लिखें।',
  },
  price_file_unclear_price: {
    en: 'Row {{row}}, {{column}}: “{{value}}” isn’t a clear price. Write rupees such as 1,499 or 1499.50, or NA if not offered.',
    hi: 'पंक्ति {{row}}, {{column}}: “{{value}}” साफ़ कीमत नहीं है। रुपये लिखें, जैसे 1,499 या 1499.50, या उपलब्ध न हो तो NA।',
  },
  price_file_zero: {
    en: 'Row {{row}}, {{column}}: 0 could mean free or not offered. Write Free or NA.',
    hi: 'पंक्ति {{row}}, {{column}}: 0 का मतलब मुफ़्त भी हो सकता है और अनुपलब्ध भी। Free या NA लिखें।',
  },
  price_file_price_too_high: {
    en: 'Row {{row}}, {{column}}: “{{value}}” is above the limit of {{limit, money}}.',
    hi: 'पंक्ति {{row}}, {{column}}: “{{value}}” {{limit, money}} की सीमा से ज़्यादा है।',
  },
  price_file_service_twice: {
    en: 'Row {{row}}: “{{service}}” is also in row {{other}}. Keep only one.',
    hi: 'पंक्ति {{row}}: “{{service}}” पंक्ति {{other}} में भी है। सिर्फ़ एक रखें।',
  },
  price_file_which_service: {
    en: 'Row {{row}}: “{{service}}” is listed under {{categories}}. Put the right one in the Category column.',
    hi: 'पंक्ति {{row}}: “{{service}}” {{categories}} में दर्ज है। Category कॉलम में सही श्रेणी लिखें।',
  },
  price_file_unknown_service: {
    en: 'Row {{row}}: no service is named “{{service}}”. Correct the name, or add it by giving one of these categories: {{categories}}.',
    hi: 'पंक्ति {{row}}: “{{service}}” नाम की कोई सर्विस नहीं है। नाम ठीक करें, या जोड़ने के लिए इनमें से एक श्रेणी दें: {{categories}}।',
  },
  notice_car_reviewed: {
    en: 'We checked your {{car}} and changed its price class. Existing bookings keep their price.',
    hi: 'हमने आपकी {{car}} जाँची और उसकी कीमत की श्रेणी बदल दी है। मौजूदा बुकिंग की कीमत वही रहेगी।',
  },
};
