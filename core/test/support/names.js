// Model-labelled. Each row is one name or product in the ways it is commonly written.
export const SPELLINGS = `
Ramesh रमेश રમેશ ரமேஷ் రమేష్
Suresh सुरेश સુરેશ சுரேஷ் సురేష్
Mahesh महेश મહેશ மகேஷ் మహేష్
Ganesh गणेश ગણેશ கணேஷ் గణేష్
Deepak Dipak दीपक દીપક தீபக் దీపక్
Pooja Puja पूजा પૂજા பூஜா పూజ
Lakshmi Laxmi लक्ष्मी લક્ષ્મી லட்சுமி லக்ஷ்மி లక్ష్మి
Meenakshi Minaxi मीनाक्षी મીનાક્ષી மீனாட்சி మీనాక్షి
Krishna कृष्ण કૃષ્ણ கிருஷ்ணா కృష్ణ
Priya प्रिया પ્રિયા பிரியா ப்ரியா ప్రియ
Prakash प्रकाश પ્રકાશ பிரகாஷ் ప్రకాష్
Geeta Gita Geetha गीता ગીતા கீதா గీత
Sunita Suneeta Sunitha सुनीता સુનિતા சுனிதா సునీత
Kavita Kavitha कविता કવિતા கவிதா కవిత
Kamla Kamala कमला કમલા கமலா కమల
Sanjay Sanjai संजय સંજય சஞ்சய் సంజయ్
Vijay Vijai विजय વિજય விஜய் విజయ్
Anjali अंजलि અંજલિ அஞ்சலி అంజలి
Anil अनिल અનિલ அனில் అనిల్
Ashok Asok अशोक અશોક அசோக் అశోక్
Arun अरुण અરુણ அருண் అరుణ్
Mohan मोहन મોહન மோகன் మోహన్
Gopal गोपाल ગોપાલ கோபால் గోపాల్
Govind गोविंद गोविन्द ગોવિંદ கோவிந்த் గోవింద్
Shankar Sankar शंकर શંકર சங்கர் శంకర్
Santosh Santhosh संतोष સંતોષ சந்தோஷ் సంతోష్
Chandra चंद्रा ચંદ્રા சந்திரா చంద్ర
Champa चंपा ચંપા చంపా
Venkatesh वेंकटेश வெங்கடேஷ் వెంకటేష్
Srinivas Shrinivas Sreenivas श्रीनिवास ஸ்ரீனிவாஸ் శ్రీనివాస్
Subramani सुब्रमणि சுப்பிரமணி సుబ్రమణి
Murugan मुरुगन முருகன் మురుగన్
Karthik Kartik कार्तिक કાર્તિક கார்த்திக் కార్తీక్
Selvam सेल्वम செல்வம் సెల్వం
Palani Pazhani பழனி
Saraswati Saraswathi Sarasvati सरस्वती સરસ્વતી சரஸ்வதி సరస్వతి
Jyoti Jyothi Jothi ज्योति જ્યોતિ ஜோதி జ్యోతి
Divya दिव्या દિવ્યા திவ்யா దివ్య
Bhavna Bhavana भावना ભાવના பாவனா భావన
Siddharth Sidharth सिद्धार्थ સિદ્ધાર્થ சித்தார்த் సిద్ధార్థ్
Vitthal Vithal विठ्ठल વિઠ્ઠલ
Gaurav Gourav गौरव ગૌરવ கௌரவ் గౌరవ్
Gyan ज्ञान જ્ઞાન
Rishi ऋषि ઋષિ ரிஷி రిషి
Mohammed Mohammad Mohamed मोहम्मद મોહમ્મદ
Ahmed Ahmad अहमद અહમદ அகமது అహ్మద్
Farida Fareeda फरीदा फ़रीदा ફરીદા ஃபரீதா ఫరీదా
Iqbal Ikbal इक़बाल इकबाल ઇકબાલ இக்பால் ఇక్బాల్
Zakir Jakir ज़ाकिर ઝાકિર ஜாகிர் జాకీర్
Yusuf Yousuf यूसुफ યુસુફ யூசுப் యూసుఫ్
Shaikh Sheikh शेख શેખ ஷேக் షేక్
Joseph जोसेफ ஜோசப் జోసెఫ్
Singh सिंह સિંહ சிங் సింగ్
Sharma Sarma शर्मा શર્મા சர்மா శర్మ
Verma Varma वर्मा વર્મા வர்மா వర్మ
Gupta Guptha गुप्ता ગુપ્તા குப்தா గుప్తా
Yadav यादव યાદવ யாதவ் యాదవ్
Patel पटेल પટેલ படேல் పటేల్
Patil पाटील પાટીલ
Jain जैन જૈન ஜைன் జైన్
Desai देसाई દેસાઈ தேசாய் దేశాయ్
Reddy Reddi रेड्डी રેડ્ડી ரெட்டி రెడ్డి
Naidu नायडू நாயுடு నాయుడు
Rao राव રાવ ராவ் రావు
Agarwal Agrawal Aggarwal अग्रवाल અગ્રવાલ அகர்வால் అగర్వాల్
Chaudhary Choudhary Chowdary चौधरी ચૌધરી சௌத்ரி చౌదరి
Chopra चोपड़ा
Kulkarni कुलकर्णी કુલકર્ણી குல்கர்னி కులకర్ణి
Atta Aata आटा આટા
Haldi हल्दी હલ્દી
Jeera Jira जीरा
Basmati बासमती બાસમતી பாஸ்மதி బాస్మతి
Colgate कोलगेट કોલગેટ கோல்கேட் కోల్గేట్
`
  .trim()
  .split('\n')
  .map((row) => row.split(' '));
