/**
 * What students write, as a grammar. An alternative is `weight text`, and `<name>` stands for another rule.
 * `<v>`, `<w>`, `<k>`, `<f>`, `<i>` and `<t>` are the line's own unknown, any of its unknowns, a constant,
 * a function, an index and an angle. `~` is a word space.
 *
 * Every digit is drawn on its own, so no line is likelier for being true and the reader cannot learn arithmetic.
 */
export const MATHS_RULES = String.raw`
line: 20 <equation> ¦ 7 =<sum> ¦ 9 <sum> ¦ 9 <arithmetic> ¦ 19 <formula> ¦ 11 <fragment> ¦ 6 <trigLine> ¦ 3 <logLine>
  ¦ 10 <calculus> ¦ 4 <solution> ¦ 3 <measured> ¦ 3 <listing> ¦ 3 <worded> ¦ 1 <lead><equation> ¦ 1.5 <any><anys>

rel: 80 = ¦ 3 < ¦ 3 > ¦ 5 \leq  ¦ 5 \geq  ¦ 2.5 \neq  ¦ 1.5 \approx  ¦ 0.7 \rightarrow 
less: 1 < ¦ 1 \leq 
sign: 50 + ¦ 45 - ¦ 1.2 \pm 
times: 6 \times  ¦ 3 \cdot  ¦ 1.5 .
lead: 3 \Rightarrow  ¦ 2 \therefore  ¦ 1 \rightarrow  ¦ 1 <nonzero>)~ ¦ 1 (<a>)~ ¦ 0.6 <a>)~ ¦ 0.6 (<nonzero>)~
a: 1 a ¦ 1 b ¦ 1 c ¦ 0.5 d

digit: 1.5 0 ¦ 1.2 1 ¦ 1.1 2 ¦ 1 3 ¦ 1 4 ¦ 1.1 5 ¦ 1 6 ¦ 1 7 ¦ 1 8 ¦ 1 9
nonzero: 2.5 1 ¦ 2 2 ¦ 1.5 3 ¦ 1.3 4 ¦ 1.1 5 ¦ 1 6 ¦ 1 7 ¦ 1 8 ¦ 1 9
many: 5 2 ¦ 2.6 3 ¦ 2.2 4 ¦ 1.5 5 ¦ 1.2 6 ¦ 1 7 ¦ 1 8 ¦ 1 9
int: 62 <nonzero> ¦ 3 0 ¦ 27 <nonzero><digit> ¦ 6 <nonzero><digit><digit> ¦ 1.3 <nonzero><digit><digit><digit>
long: 25 <nonzero> ¦ 40 <nonzero><digit> ¦ 25 <nonzero><digit><digit> ¦ 3 <nonzero><digit><digit><digit> ¦ 1 <nonzero>,<digit>00 ¦ 0.7 <nonzero><digit>000
decimal: 5 <int>.<digit> ¦ 4 <int>.<digit><digit> ¦ 2 0.<digit><digit> ¦ 1.5 0.<nonzero> ¦ 1.5 <digit>.<digit><digit><digit> ¦ 0.9 <int>,<digit> ¦ 0.4 <digit>,<digit><digit>
number: 93 <int> ¦ 7 <decimal>
coefficient: 70 <many> ¦ 17 <nonzero><digit> ¦ 2 <long> ¦ 3 <decimal> ¦ 7 <ratio>
ratio: 3 \frac{1}{<many>} ¦ 4 \frac{<int>}{<many>} ¦ 1.5 \frac{<int>}{<nonzero><digit>}
value: 10 <number> ¦ 3 -<number> ¦ 2 <ratio> ¦ 0.8 -<ratio> ¦ 0.7 <surd> ¦ 0.4 \pm <int> ¦ 0.3 \pm <surd> ¦ 0.5 \frac{<int><sign><surd>}{<int>} ¦ 0.5 <piPart>
surd: 5 \sqrt{<int>} ¦ 2 <many>\sqrt{<int>} ¦ 0.6 \sqrt{<int><sign><surd>} ¦ 0.4 \sqrt{<ratio>} ¦ 0.3 \sqrt[<many>]{<int>}
piPart: 3 \pi  ¦ 2 <many>\pi  ¦ 3 \frac{\pi}{<many>} ¦ 1 \frac{<many>\pi}{<many>} ¦ 0.5 \pi /<many>

power: 60 2 ¦ 15 3 ¦ 8 <many> ¦ 1.5 <int> ¦ 3 -1 ¦ 2 -<many> ¦ 6 <i> ¦ 2.5 <i><sign><nonzero> ¦ 3 <w> ¦ 1.8 \frac{<nonzero>}{<many>} ¦ 0.8 \frac{<atom>}{<atom>} ¦ 0.4 <i><sign><letter> ¦ 0.6 0 ¦ 0.6 1 ¦ 0.4 <atom>^{<power>} ¦ 0.3 <letter><letter> ¦ 0.7 <nonzero>/<many>
  ¦ 1 <many><w> ¦ 0.8 -<w> ¦ 0.8 <simple> ¦ 0.4 <letter> ¦ 0.7 \frac{1}{<w>} ¦ 0.2 (<i>)
exponent: 5 <v> ¦ 2 -<v> ¦ 2 <many><v> ¦ 1.5 -<many><v> ¦ 2 <simple> ¦ 1 <k><v> ¦ 1 -<k><v> ¦ 1 <v>^{2} ¦ 1 i<t> ¦ 1 <i> ¦ 0.6 \frac{<w>}{<atom>} ¦ 0.5 <term>
index: 5 0 ¦ 7 1 ¦ 6 2 ¦ 2.5 3 ¦ 1 <digit> ¦ 10 <i> ¦ 2.5 <i><sign>1 ¦ 9 <letter> ¦ 1 <nonzero><nonzero> ¦ 0.8 ij ¦ 1.5 <letter><letter> ¦ 0.6 <many><i> ¦ 0.4 max ¦ 0.3 min
  ¦ 0.4 <letter><letter><letter> ¦ 0.4 <i>,<letter> ¦ 0.3 <letter>_{<nonzero>} ¦ 0.3 <letter><digit>

unknown: 70 <w> ¦ 26 <w>^{<power>} ¦ 1.5 <w>_{<index>}
monomial: 75 <unknown> ¦ 12 <unknown><unknown> ¦ 10 <k><unknown> ¦ 1 <unknown><unknown><unknown>
atom: 5 <w> ¦ 4 <int> ¦ 1.5 <k> ¦ 1 <many><w>
simple: 4 <w><sign><int> ¦ 2 <many><w><sign><int> ¦ 2.5 <w><sign><w> ¦ 1.5 <int><sign><w> ¦ 1.5 <w>^{2}<sign><atom> ¦ 1 <w><sign><k> ¦ 0.5 <k><w><sign><k> ¦ 0.6 <w>^{2}<sign><w>^{2}
short: 5 <simple> ¦ 3 <term><sign><term> ¦ 1 <term><sign><term><sign><term> ¦ 0.7 -<term> ¦ 0.4 -<simple>
bracket: 90 (<short>) ¦ 3 [<short>] ¦ 3 |<short>| ¦ 2 |<w>| ¦ 0.5 ||<short>|| ¦ 0.8 |<term>| ¦ 3 (-<int>) ¦ 2 (<fraction>) ¦ 0.4 \{<short>\}
factor: 75 <bracket> ¦ 25 <bracket>^{<power>}
part: 5 <atom> ¦ 2 1 ¦ 3 <term> ¦ 4 <short>
fraction: 10 \frac{<part>}{<part>} ¦ 0.6 \frac{<sum>}{<part>}
root: 4 \sqrt{<atom>} ¦ 4 \sqrt{<short>} ¦ 1 \sqrt{<term>} ¦ 1 \sqrt{<fraction>} ¦ 0.6 \sqrt{<sum>} ¦ 0.5 \sqrt[<many>]{<part>}
term: 22 <number> ¦ 25 <monomial> ¦ 24 <coefficient><monomial> ¦ 3 <k> ¦ 3 <factor> ¦ 3.5 <atom><factor> ¦ 2.5 <factor><factor> ¦ 7 <fraction> ¦ 2.5 <root> ¦ 1 <atom><root>
  ¦ 1.5 <int>^{<power>} ¦ 0.8 <exponential> ¦ 1.2 <call> ¦ 1.5 <atom><times><term> ¦ 1.3 <atom>/<atom> ¦ 0.5 <fraction><monomial> ¦ 0.3 <factor>/<atom> ¦ 0.3 <atom>! ¦ 0.4 <atom>i ¦ 0.2 i<atom>
sum: 24 <term> ¦ 42 <term><sign><term> ¦ 18 <term><sign><term><sign><term> ¦ 3 <term><sign><term><sign><term><sign><term> ¦ 3 -<term> ¦ 0.5 +<term> ¦ 5 -<term><sign><term>
  ¦ 4 <coefficient><v>^{2}<sign><coefficient><v><sign><int> ¦ 2 <v>^{2}<sign><coefficient><v><sign><int>
equation: 5 <sum><rel><value> ¦ 2 <sum><rel>0 ¦ 4 <sum><rel><sum> ¦ 3 <w><rel><sum> ¦ 1.5 <call>=<sum> ¦ 0.5 <term>=<term>=<term> ¦ 0.6 <atom><less><term><less><atom>
exponential: 5 e^{<exponent>} ¦ 2 <atom>e^{<exponent>} ¦ 2 <int>^{<exponent>} ¦ 0.2 \exp(<short>)
argument: 10 <v> ¦ 2 <int> ¦ 2 <w> ¦ 2 <simple> ¦ 2 <w>,<w> ¦ 0.6 -<atom> ¦ 0.8 <w>_{<index>} ¦ 0.6 <call> ¦ 0.4 <atom>,<atom> ¦ 0.3 <w>,<w>,<w>
call: 20 <f>(<argument>) ¦ 4 <f>'(<argument>) ¦ 0.8 <f>''(<argument>) ¦ 0.8 <f>^{-1}(<argument>) ¦ 2 <f>_{<index>}(<argument>) ¦ 3 <letter>(<argument>)
solution: 10 <w><rel><value> ¦ 1 <w>=<value>,~<w>=<value> ¦ 1 <w>_{<nonzero>}=<value> ¦ 1 <call>=<value> ¦ 1 <t>=<int>^{\circ}

op: 5 + ¦ 5 - ¦ 3.5 \times  ¦ 2.2 \div  ¦ 1.2 / ¦ 1 \cdot  ¦ 0.4 \pm  ¦ 0.2 :
figure: 50 <long> ¦ 12 <int> ¦ 8 <decimal> ¦ 8 <ratio> ¦ 9 (<figure><op><figure>) ¦ 2 (<figure><op><figure><op><figure>) ¦ 2 (-<int>) ¦ 4 <int>^{<digit>} ¦ 0.5 <int>^{-<nonzero>} ¦ 3 <surd>
  ¦ 2 \frac{<figure><op><figure>}{<long>} ¦ 0.7 \frac{<figure>}{<figure><op><figure>} ¦ 1.5 <int>(<figure><op><figure>) ¦ 1 <int>(<number>) ¦ 0.8 <int>\% ¦ 0.6 <int>! ¦ 0.5 <nonzero><ratio> ¦ 0.4 [<figure><op><figure>]
figures: 2 <figure> ¦ 5 <figure><op><figure> ¦ 3 <figure><op><figure><op><figure> ¦ 1.2 <figure><op><figure><op><figure><op><figure> ¦ 0.4 <figure><sign><figures> ¦ 1 -<figures>
arithmetic: 4 <figures> ¦ 5 <figures><rel><figure> ¦ 1 <figures><rel>-<figure> ¦ 3 =<figures> ¦ 1 <figures>=<figures> ¦ 2 <letter>=<figures>

name: 50 <letter> ¦ 24 <w> ¦ 17 <letter>_{<index>} ¦ 12 <w>_{<index>} ¦ 5 <letter>^{<power>} ¦ 1.5 <w>_{<index>}^{<power>} ¦ 1 <letter>_{<index>}^{<power>} ¦ 1.5 <letter>' ¦ 1 <w>' ¦ 1.3 \Delta <letter> ¦ 0.8 d<letter>
product: 45 <name> ¦ 24 <name><name> ¦ 5 <name><name><name> ¦ 7 <many><name> ¦ 2 <coefficient><name><name> ¦ 5 <name><times><name> ¦ 5 <int> ¦ 4 <call> ¦ 2.5 <name>/<name> ¦ 0.7 <name>/<many> ¦ 0.7 1/<name> ¦ 1 <many>\pi <name> ¦ 0.6 <name><trig> ¦ 0.6 |<name>|
quantity: 62 <product> ¦ 17 \frac{<product>}{<product>} ¦ 3 \frac{1}{<product>} ¦ 3 \frac{<product><sign><product>}{<product>} ¦ 3 \frac{<product>}{<product><sign><product>} ¦ 2 \sqrt{<quantities>} ¦ 4 <name>(<quantity><sign><quantity>)
  ¦ 2 (<product><sign><product>)^{<power>} ¦ 2 <name>\frac{<product>}{<product>} ¦ 1 \frac{<product>}{<product>}<name>
quantities: 60 <quantity> ¦ 32 <quantity><sign><quantity> ¦ 6 <quantity><sign><quantity><sign><quantity> ¦ 4 -<quantity>
formula: 10 <name><rel><quantities> ¦ 3 <quantities><rel><quantities> ¦ 3 <quantities> ¦ 1.5 <call>=<quantities> ¦ 1.5 <quantities><rel><int> ¦ 0.6 <name>=<quantity>=<quantity>
fragment: 6 <product> ¦ 4 <quantity> ¦ 3 <term> ¦ 3 <name><sign><name> ¦ 3 <name><rel><atom> ¦ 2 <value> ¦ 1 <long> ¦ 1 <decimal> ¦ 1 <call> ¦ 1 (<product>) ¦ 1 <root> ¦ 1 <trig> ¦ 0.7 <log> ¦ 0.3 <name>\rightarrow <limit>
item: 5 <name> ¦ 4 <value> ¦ 3 <w> ¦ 1 <term> ¦ 0.3 \infty  ¦ 0.3 -\infty 
items: 7 <item>,<item> ¦ 3 <item>,<item>,<item> ¦ 0.5 <item>;<item>
listing: 4 (<items>) ¦ 2 [<items>] ¦ 2 <items> ¦ 2 <name>=(<items>) ¦ 0.6 \{<items>\} ¦ 0.4 [<items>) ¦ 0.3 (<items>] ¦ 1 <name>(<items>) ¦ 0.4 <int>:<int> ¦ 0.4 P(<letter>|<letter>)=<number> ¦ 0.4 P(X<rel><int>)

angle: 10 <t> ¦ 2 <many><t> ¦ 3 (<t>) ¦ 1.5 (<many><t>) ¦ 2.5 (<t><sign><t>) ¦ 1.5 <int>^{\circ} ¦ 1 <int> ¦ 1 <piPart> ¦ 1 (<term>) ¦ 0.6 \frac{<t>}{<many>} ¦ 1 <letter> ¦ 0.6 (<short>)
ratioName: 10 \sin  ¦ 10 \cos  ¦ 5 \tan  ¦ 0.8 \sec  ¦ 0.5 \cot  ¦ 0.5 \csc  ¦ 0.15 \arctan  ¦ 0.1 \arcsin  ¦ 0.1 \sinh  ¦ 0.1 \cosh 
trig: 20 <ratioName><angle> ¦ 4 <ratioName>^{2}<angle> ¦ 0.7 <ratioName>^{<power>}<angle> ¦ 0.7 <ratioName>^{-1}(<part>)
trigTerm: 10 <trig> ¦ 3 <trig><trig> ¦ 4 <atom><trig> ¦ 3 <int> ¦ 2 \frac{<trigSum>}{<trigSum>} ¦ 1 <term> ¦ 0.7 (<trigTerm><sign><trigTerm>) ¦ 0.5 i<trig> ¦ 0.3 \sqrt{<trigSum>}
trigSum: 6 <trigTerm> ¦ 4 <trigTerm><sign><trigTerm> ¦ 0.4 -<trigTerm>
trigLine: 4 <trigSum>=<trigSum> ¦ 3 <trigSum> ¦ 2 =<trigSum> ¦ 2 <trig>=<value> ¦ 1 <name>=<trigSum>
logName: 5 \log  ¦ 5 \ln  ¦ 3 \log_{<int>} ¦ 2 \log_{<k>}
log: 6 <logName><atom> ¦ 3 <logName>(<short>) ¦ 1 <logName>(<atom>) ¦ 1 <logName><unknown> ¦ 0.7 \ln|<part>| ¦ 0.7 <logName><fraction>
logTerm: 10 <log> ¦ 3 <atom><log> ¦ 1.5 \frac{<log>}{<log>} ¦ 3 <exponential> ¦ 2 <term>
logSum: 5 <logTerm> ¦ 4 <logTerm><sign><logTerm>
logLine: 4 <logSum>=<logSum> ¦ 3 <logSum> ¦ 2 =<logSum> ¦ 2 <logSum>=<value>

limit: 5 0 ¦ 4 \infty  ¦ 1.2 +\infty  ¦ 1 -\infty  ¦ 3 <int> ¦ 1.5 <k> ¦ 0.6 -<int> ¦ 0.6 <piPart> ¦ 0.3 0^{+} ¦ 0.2 <ratio>
bound: 4 <int> ¦ 3 <k> ¦ 1.5 <piPart> ¦ 1.2 \infty  ¦ 1 <w> ¦ 1 -<int> ¦ 0.4 -\infty 
lower: 4 0 ¦ 2 1 ¦ 4 <bound>
body: 5 <term> ¦ 3 <fraction> ¦ 2 <trigTerm> ¦ 1.5 <logTerm> ¦ 2.5 <call> ¦ 2 (<short>) ¦ 1.5 <product> ¦ 1 <monomial><exponential> ¦ 0.7 <short>
integral: 5 \int <body>d<v> ¦ 5 \int_{<lower>}^{<bound>}<body>d<v> ¦ 0.5 \int \frac{d<v>}{<part>} ¦ 0.5 \int <name>d<letter> ¦ 0.3 \int_{<letter>}<body>d<v> ¦ 0.2 \int <integral>d<w>
summand: 4 <w>_{<i>} ¦ 2 <i>^{<power>} ¦ 1 <i> ¦ 2 \frac{<part>}{<i>^{<power>}} ¦ 2 <k>_{<i>}<w>^{<i>} ¦ 1 <atom>^{<i>} ¦ 3 <body> ¦ 2 <product> ¦ 0.6 \frac{<w>^{<i>}}{<i>!} ¦ 0.6 (-1)^{<i>}<summand>
last: 6 n ¦ 3 \infty  ¦ 2 <int> ¦ 1 N ¦ 1 <i><sign>1 ¦ 1 m ¦ 1 <letter>
series: 5 \sum_{<i>=1}^{<last>}<summand> ¦ 3 \sum_{<i>=0}^{<last>}<summand> ¦ 1 \sum_{<i><rel><atom>}^{<last>}<summand> ¦ 2.5 \sum <summand> ¦ 1.5 \sum_{<i>}<summand> ¦ 0.4 \sum_{<i><rel><atom>}<summand>
derivative: 4 \frac{d<w>}{d<v>} ¦ 2 \frac{d}{d<v>}(<short>) ¦ 1 \frac{d}{d<v>}[<body>] ¦ 1.5 \frac{d}{d<v>}<body> ¦ 1.5 \frac{d<letter>}{dt} ¦ 0.8 \frac{d^{2}<w>}{d<v>^{2}} ¦ 1 \frac{\partial <f>}{\partial <w>} ¦ 1.5 <w>' ¦ 0.8 <w>''<sign><atom><w>' ¦ 0.4 d<w>/d<v> ¦ 0.6 d<w>
operation: 7 <integral> ¦ 5 <series> ¦ 6 \lim_{<v>\rightarrow <limit>}<body> ¦ 1 \lim_{<i>\rightarrow \infty }<summand> ¦ 0.3 \lim <body> ¦ 5 <derivative> ¦ 1 [<part>]_{<lower>}^{<bound>} ¦ 0.2 <term>|_{<lower>}^{<bound>}
calculus: 6 <operation> ¦ 4 <operation>=<sum> ¦ 1.5 =<operation> ¦ 2 <name>=<operation> ¦ 1 <term><sign><operation> ¦ 1 <operation><rel><operation> ¦ 1 <atom><operation> ¦ 1.3 =<body><sign><body>+C ¦ 0.7 <body>+C ¦ 0.4 <body>+c

unit: 4 m ¦ 3 s ¦ 3 kg ¦ 3 N ¦ 2 J ¦ 2 W ¦ 2 V ¦ 2 A ¦ 2 \Omega  ¦ 3 m/s ¦ 2 m/s^{2} ¦ 2 cm ¦ 1 km ¦ 1 km/h ¦ 1 m^{2} ¦ 1 cm^{3} ¦ 1 ms^{-<nonzero>} ¦ 1 Hz ¦ 1 Pa ¦ 1 kN ¦ 0.7 Nm ¦ 1 g ¦ 1 h ¦ 0.7 min ¦ 0.7 mm ¦ 0.6 mA
  ¦ 0.6 k\Omega  ¦ 0.6 \mu F ¦ 0.5 kJ ¦ 0.5 kW ¦ 0.5 K ¦ 0.5 C ¦ 0.5 L ¦ 0.5 mol ¦ 0.5 rad ¦ 0.4 rad/s ¦ 0.4 kg/m^{3} ¦ 0.4 MPa ¦ 0.4 ft ¦ 0.3 N\cdot m
amount: 5 <long>~<unit> ¦ 5 <decimal>~<unit> ¦ 1 <decimal>\times 10^{<power>}~<unit> ¦ 0.5 <nonzero>\times 10^{-<nonzero>} ¦ 0.6 <long>^{\circ} ¦ 0.3 <long>^{\circ}C ¦ 0.5 <decimal>\%
measured: 4 <name>=<amount> ¦ 3 =<amount> ¦ 2 <amount><op><amount> ¦ 1 <name>=<figures>=<amount> ¦ 1 \frac{<amount>}{<amount>} ¦ 1 (<amount>)(<amount>) ¦ 1 <amount> ¦ 0.6 \approx <amount>
worded: 5 <v>=<value>~or~<v>=<value> ¦ 1.5 <simple>=0~or~<simple>=0 ¦ 3 so~<equation> ¦ 1 So~<solution> ¦ 2 let~<w>=<term> ¦ 2 Let~<w>=<short> ¦ 1.5 <solution>~and~<solution> ¦ 0.5 <solution>~so~<solution>
  ¦ 0.5 if~<solution> ¦ 0.5 then~<solution> ¦ 0.5 when~<solution> ¦ 0.5 <term>~for~<solution> ¦ 0.3 but~<solution> ¦ 0.5 or~<solution>
anys: 1 <any> ¦ 2 <any><anys> ¦ 0.5 <any>^{<any>}<any> ¦ 0.5 <any>_{<any>}<any>
`;

/** Writing that is not to be judged. `<word>` and `<id>` are a word of prose and a name in a program. */
export const OTHER_RULES = String.raw`
prose: 1 <word>~<word> ¦ 2 <word>~<word>~<word> ¦ 2 <word>~<word>~<word>~<word> ¦ 1 <word>~<word>~<word>~<word>~<word><stop> ¦ 1 <word>~<word><stop> ¦ 0.7 <longWord> ¦ 0.5 <longWord>:
  ¦ 0.6 <longWord>~<word>~<int> ¦ 0.6 <word>~<word>~<v>~<word> ¦ 0.4 <word>~<int>~<word>~<word>
stop: 3 . ¦ 2 : ¦ 1 , ¦ 0.3 !
code: 2 for~<i>~in~range(<operand>): ¦ 2 return~<statement> ¦ 1.5 def~<id>(<operand>): ¦ 1.5 if~<operand><test><operand>: ¦ 1 if~(<operand><test><operand>)~\{ ¦ 1.5 while~<operand><test><operand>:
  ¦ 1.5 print(<operand>) ¦ 1.5 int~<operand>=<int>; ¦ 1.5 <id>=<statement>; ¦ 1 <id>+=<operand> ¦ 1 <id>[<i>]=<statement> ¦ 1 for(<i>=0;<i><<operand>;<i>++) ¦ 0.5 else: ¦ 0.7 <id>.<id>(<operand>) ¦ 0.5 <id>=<id><sign><operand>
test: 3 == ¦ 1 != ¦ 1 <= ¦ 1 >=
operand: 3 <id> ¦ 2 <i> ¦ 2 <int> ¦ 1 <id>[<i>]
statement: 3 <operand> ¦ 2 <operand><sign><operand> ¦ 1 <id>(<operand>)
`;

export const PROSE_WORDS =
  `the of to is a in it we by use this that both sides from with answer check then find because
  therefore since hence must be are not on as at has have each all no one two first next now add take away divide multiply
  subtract factor expand square root solve equation value number force mass speed time energy area angle line point slope
  rule chain product limit total given need know what why how so and or for but if when which gives get same zero positive
  negative true false case step part question homework page remember ask formula law current voltage length width distance
  substitute simplify rearrange proof assume base maximum minimum solution wrong right try again method note my I can`.split(
    /\s+/,
  );

export const CODE_NAMES =
  'sum total count arr list len max min result value node left right mid temp data key item num append'.split(
    ' ',
  );
