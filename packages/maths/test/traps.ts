// Model-written and model-labelled, in the notation of chains.ts.

const tex = String.raw;

export const TRAPS: Record<string, string> = {
  'awkward equations': tex`
    x^2 = 16 ;; ✓ x = 4 ;; ✓ x = -4
    x^2 = 16 ;; ✓ |x| = 4 ;; ✓ x = ±4
    x² − 9 = 0 ;; ✓ (x − 3)(x + 3) = 0 ;; ✓ x = ±3
    (x-1)^2 = 0 ;; ✓ x = 1
    (x-1)(x-2) = 6 ;; ✗ x - 1 = 6 or x - 2 = 6
    (x-1)(x-2) = 6 ;; ✗ x - 1 = 6
    x^3 - x = 0 ;; ✓ x(x^2-1) = 0 ;; ✗ x = 1 or x = -1
    x^3 - x = 0 ;; ✓ x(x^2-1) = 0 ;; ✓ x = 0 ;; ✓ x^2 - 1 = 0 ;; ✓ x = \pm 1
    x^2 = 10^{12} ;; ✗ x = 10^6
    x^2 = 0.0001 ;; ✓ x = \pm 0.01
    1000x = 1 ;; ✗ x = 0.01
    x/1000000 = 5 ;; ✓ x = 5,000,000
    (x-0.001)(x-0.002) = 0 ;; ✗ x = 0.001
    (x-1000)(x-1001) = 0 ;; ✗ x = 1000
    \sqrt{x} = 1000 ;; ✓ x = 1000000
    \sqrt{x} = 1000 ;; ✗ x = 100000
    \ln x = 20 ;; ✓ x = e^{20}
    \ln x = -30 ;; ✗ x = e^{30}
    e^x = 0.5 ;; ✓ x = -0.693
    e^{-x} = 2 ;; ✗ x = \ln 2
    e^x = -1 ;; x = \ln(-1)
    3^x = 81 ;; ✓ 3^x = 3^4 ;; ✓ x = 4
    1.05^n = 2 ;; ✓ n = \frac{\log 2}{\log 1.05} ;; ✓ n \approx 14.2
    \log_x 8 = 3 ;; ✓ x^3 = 8 ;; ✓ x = 2
    x^{2/3} = 4 ;; ✓ x = \pm 8
    |2x+1| = x - 5 ;; ✓ 2x + 1 = x - 5 or 2x + 1 = 5 - x
    |x| = -2 ;; x = \pm 2
    |x| = -2 ;; |x| + 1 = -1
    |x| = x ;; x \ge 0
    \frac{1}{x} + \frac{1}{2} = 1 ;; ✗ 1 + x = 2
    \frac{2}{x} = 0 ;; 2 = 0
    \frac{x^2}{x} = 0 ;; x = 0
    0.5x + 0.25 = 1 ;; ✓ 50x + 25 = 100
    0.25x+0.05(x+3) = 2.85 ;; ✗ 0.25x+0.05x+0.16 = 2.85
    \frac{x}{3} + 1.5 = 2.5 ;; ✗ \frac{x}{3} = 1.1
    \frac{1.5x}{3} = 2.5 ;; ✗ 1.5x = 7.6
    2(x+3) = 10 ;; ✓ \Rightarrow x + 3 = 5 ;; ✓ \therefore x = 2
    $2x = 6$ ;; ✓ $x = 3$.
    2x = 6 ;; ✓ \boxed{x = 3}
    2x = 6 ;; ✓ Answer: x = 3
    2x = 6 ;; ✗ Therefore x = 4
    2x = 6 ;; ✗ x = 4 (divide by 2)
    2x = 6 ;; ✗ x = 4 \quad \text{divide both sides by 2}
    2x = 6 ;; ✗ Divide by 2: x = 4
    2x &= 6 \\ ;; ✗ x &= 4
    \theta + 20 = 50 ;; ✗ \theta = 70
    2x = 8 ;; x = 4 ;; ✗ 2(4) = 9
    2x + 3 = 11 ;; ✓ x = 4 ;; ✓ 2 \cdot 4 + 3 = 8 + 3 = 11
    3x = 12 ;; x = 4 ;; y = x + 1 ;; ✗ y = 6
    x = 5 ;; x + 2 = 7
    x = \frac{4}{6} ;; ✗ x = \frac{1}{3}
    x = \sqrt{50} ;; ✗ x = 25\sqrt{2}
    x = 2.5 ;; x = 3`,

  'awkward notation': tex`
    \sqrt{50} ;; ✓ = 7.07
    \sqrt{50} ;; ✓ \approx 7
    \sqrt{x^2 y^4} ;; ✓ = x y^2
    (x^2)^{1/2} ;; ✓ = x
    \sqrt[3]{x^3} ;; ✓ = x
    |x| ;; ✓ = x
    |-x| ;; ✗ = -x
    x^2 \cdot x^3 ;; ✗ = x^6
    2^3 \cdot 2^4 ;; ✗ = 4^7
    2^{100} \cdot 2 ;; ✗ = 2^{100}
    2^{3^2} ;; ✗ = 64
    x^{-1} ;; ✗ = -x
    10^{-3} ;; ✓ = 0.001
    0^0 ;; = 1
    (2x)^2 ;; ✗ = 2x^2
    x^{100} + 1 ;; ✗ = x^{100} + 2
    (a+b)(a-b) ;; ✓ = a^2 - b^2
    e(e+1) ;; ✓ = e^2 + e
    i(i+1) ;; ✓ = i^2 + i
    d(x+1) ;; ✓ = dx + d
    \frac{dx}{d} ;; ✓ = x
    \frac{a}{b} \div \frac{c}{d} ;; ✓ = \frac{ad}{bc}
    f(x+1) ;; ? = f(x) + 1
    h(h+2) ;; ✗ = h^2 + 2
    2\{x + [3 - (x-1)]\} ;; ✓ = 8
    3 \cdot 2\frac{1}{2} ;; ✓ = 7.5
    2\frac{x}{3} ;; ✓ = \frac{2x}{3}
    4\left(\frac{1}{2}\right) ;; ✓ = 2
    \dfrac{1}{2} + \tfrac14 ;; ✓ = .75
    1,234.5 + 0.5 ;; ✓ = 1,235
    3:6 = 1:2
    ✓ 3.0e8 * 2 = 6e8
    \frac{n!}{(n-1)!} ;; = n
    \sum_{i=1}^{3} i ;; = 6
    \lim_{x \to 0} \frac{\sin x}{x} ;; ✓ = 1
    17 \equiv 2 \pmod 5
    50\% \text{ of } 30 ;; ✓ = 15
    200(1 + 5\%) ;; ✓ = 210
    1000(1.05)^{10} ;; ✓ = 1628.89
    1000(1.05)^{10} ;; ✗ = 1500
    100 \div 3 ;; ✓ = 33.3`,

  'awkward angles and logarithms': tex`
    \sin^2 30^\circ + \cos^2 30^\circ ;; ✓ = 1
    \tan 45 ;; ✓ = 1
    \sin(\pi) ;; ✓ = 0
    \sin 1 ;; ✓ = 0.841
    \sin 5 ;; ✓ = 0.0872
    \cos^{-1}(0.5) ;; ✓ = 60^\circ
    \arctan 1 ;; ✓ = 45
    \sin^{-1} x ;; ✗ = \frac{1}{\sin x}
    \sin(90^\circ - x) ;; ✓ = \cos x
    \sin(90 - x) ;; ✓ = \cos x
    \frac{\sin x}{x} ;; ✗ = \sin 1
    \sin 30 + \cos 60 ;; ✗ = 1.5
    c^2 = 5^2 + 7^2 - 2(5)(7)\cos 60 ;; ✓ c^2 = 39 ;; c = 6.24
    \cos x = 0.5 ;; ✓ x = \pm\frac{\pi}{3} + 2k\pi
    \sin x = 0.5 ;; ✓ x = 30^\circ + 360^\circ n
    \sin^2 x = \frac{1}{4} ;; ✗ \sin x = \frac{1}{2}
    2\sin^2 x - \sin x - 1 = 0 ;; ✓ (2\sin x + 1)(\sin x - 1) = 0 ;; ✓ \sin x = -1/2 or \sin x = 1 ;; ✓ x = \frac{\pi}{2}, \frac{7\pi}{6}, \frac{11\pi}{6}
    \sin x = \cos x ;; ✓ \tan x = 1 ;; ✓ x = 45^\circ
    \cos^2 x + \cos x - 6 = 0 ;; \cos x = 2 or \cos x = -3
    \sin 2x = 0.5 ;; ✓ 2x = 30, 150, 390, 510 ;; ✓ x = 15, 75, 195, 255
    \ln e ;; ✓ = 1
    \log 1000 ;; ✗ = 6.91
    \ln x^2 = 2 ;; 2\ln x = 2
    (\ln x)^2 ;; ✗ = 2\ln x`,

  'awkward calculus': tex`
    \frac{d}{dx}[x^x] ;; ✓ = x^x(\ln x + 1)
    \frac{d}{dx}[\ln(2x)] ;; ✗ = \frac{1}{2x}
    \frac{d}{dx}[\pi^2] ;; ✓ = 0
    \frac{d}{dx}[7] ;; ✗ = 7
    \frac{d}{dt}[xt^2] ;; ✓ = 2xt
    \frac{d}{d\theta}\sin\theta ;; ✓ = \cos\theta
    \frac{d^2}{dx^2}(x^3) ;; ✓ = 6x
    \frac{d}{dx}[\sin(2x)] ;; ✓ = \cos(2x) \cdot \frac{d}{dx}[2x] ;; ✓ = 2\cos 2x
    \frac{d}{dx}(y^2) ;; ✓ = 2y\frac{dy}{dx}
    \frac{d}{dx}[f(x)g(x)] ;; = f'(x)g(x) + f(x)g'(x)
    y = 5x ;; ✗ y' = 0
    y = x^2 ;; ✗ y' = 2
    \int (2x+1) dx ;; ✓ = \int 2x dx + \int 1 dx ;; ✓ = x^2 + x + C
    \int 5 dx ;; ✗ = 5 + C
    \int 3t^2 dt ;; ✓ = t^3 + K
    \int k x \, dx ;; ✗ = k x^2 + C
    \int \frac{1}{2x} dx ;; ✓ = \frac{1}{2}\ln|2x| + C
    \int e^x \sin x dx ;; ✓ = e^x \sin x - \int e^x \cos x dx
    \int_0^\infty e^{-x} dx ;; = 1
    \int_0^1 x dx ;; = \frac{x^2}{2} ;; = \frac{1}{2}
    \int_0^x 2t \, dt ;; ✓ = x^2
    \int_0^2 |x-1| dx ;; = 1
    \int_0^1 2x(x^2+1) dx ;; u = x^2 + 1 ;; ✓ = \int_1^2 u \, du ;; ✓ = 1.5`,

  'awkward units': tex`
    36\,\mathrm{km/h} ;; ✗ = 36\,\mathrm{m/s}
    5\,\mathrm{kg} \times 9.8\,\mathrm{m/s^2} ;; ✗ = 49\,\mathrm{kg}
    72\,\mathrm{km/h} \times \frac{1000\,\mathrm{m}}{1\,\mathrm{km}} \times \frac{1\,\mathrm{h}}{3600\,\mathrm{s}} ;; ✓ = 20\,\mathrm{m\,s^{-1}}
    72 km/h ;; ✓ = 72 \times \frac{1000}{3600} \,\mathrm{m/s} ;; ✓ = 20 m/s
    72 km/h ;; = 72 / 3.6 ;; = 20 m/s
    3 \times 5\,\mathrm{m} ;; ✗ = 15\,\mathrm{s}
    2 \times 5\,\mathrm{m} ;; ✗ = 10\,\mathrm{m^2}
    a = (0 - 20 m/s) / (5 s) ;; ✗ a = -4 m/s
    a = (0 - 20 m/s) / (5 s) ;; ✓ a = -4 m/s^2
    1\,\mathrm{L} ;; ✓ = 1000\,\mathrm{cm^3}
    2\,\mathrm{kW} \times 3\,\mathrm{h} ;; ✓ = 6\,\mathrm{kWh} ;; ✓ = 21.6\,\mathrm{MJ}
    (2\,\mathrm{kg})(4186\,\mathrm{J/(kg\cdot{}^\circ C)})(10\,^\circ\mathrm{C}) ;; ✓ = 83.7\,\mathrm{kJ}
    10\,\mu\mathrm{F} \times 5\,\mathrm{V} ;; ✓ = 50\,\mu\mathrm{C}
    1\,\mathrm{eV} ;; ✓ = 1.6\times10^{-19}\,\mathrm{J}
    10\,\mathrm{N}\cos 60^\circ ;; ✓ = 5\,\mathrm{N}
    (3+4)\,\mathrm{m} ;; ✓ = 7\,\mathrm{m}
    3 + 4\,\mathrm{m} ;; ✓ = 7\,\mathrm{m}
    d = 5 m ;; t = 2 s ;; v = d/t ;; ✓ v = 2.5 m/s
    P = IV = 2 A \times 12 V ;; ✗ = 24 J
    KE = 1/2 m v^2 ;; KE = 0.5 * 2 * 3^2 ;; ✗ KE = 18 J`,

  'awkward inequalities': tex`
    1/x<1 ;; ✗ 1<x
    2x > 4 ;; ✗ x \ge 2
    x + 1 > 3 ;; ✓ x > 2 ;; ✓ (2, \infty)
    -x > 0 ;; ✗ x > 0
    x - 1000000 > 0 ;; ✗ x > 100000
    |x| > 2 ;; ✗ -2 > x > 2
    (x-1)^2 > 0 ;; x \ne 1
    x^2 \le 0 ;; x = 0
    \frac{x}{-2} > 3 ;; ✗ x > -6
    \ln x < 1 ;; ✓ x < e`,

  'awkward systems and formulas': tex`
    2x + y = 7 ;; x - y = 2 ;; ✓ (1) + (2): 3x = 9 ;; ✓ x = 3 ;; ✓ y = 1 ;; ✓ 2(3) + 1 = 7
    3a + 2b = 12 ;; 2a + 5b = 19 ;; ✓ 6a + 4b = 24 ;; ✓ 6a + 15b = 57 ;; ✓ 11b = 33 ;; ✓ b = 3 ;; ✗ 3a + 6 = 14
    x + y = 5 ;; x - y = 1 ;; ✓ (x + y) + (x - y) = 5 + 1
    x + y = 5 ;; 2x + 2y = 10 ;; ✓ 0 = 0
    x = 2y ;; x + y = 9 ;; ✓ 3y = 9 ;; ✓ y = 3 ;; ✓ x = 6
    x + y = 5 and x - y = 1 ;; ✓ x = 3 and y = 2
    x + y = 5 ;; xy = 6 ;; ✓ x(5-x) = 6 ;; ✓ x = 2 or x = 3
    x^2 + y^2 = 25 ;; ✓ y = \pm\sqrt{25 - x^2}
    x^2 + y^2 = 25 ;; ✗ y = 5 - x
    y - 3 = 2(x - 1) ;; ✗ y = 2x + 2
    E = mc^2 ;; ✓ m = E/c^2
    PV = nRT ;; ✗ T = \frac{nR}{PV}
    v^2 = u^2 + 2as ;; ✗ a = \frac{v^2 + u^2}{2s}
    I = \frac{V}{R} ;; R = \frac{V}{I} ;; P = IV ;; ✓ P = \frac{V^2}{R}
    A = P(1 + r)^n ;; ✓ r = (A/P)^{1/n} - 1
    ax + b = c ;; ✗ x = \frac{c}{a} - b
    F = ma ;; F = mg
    W = mg ;; W = Fd
    v = \frac{d}{t} ;; v = \frac{100}{20} ;; ✓ v = 5
    x = x + 1
    a = 3 ;; b = 4 ;; c^2 = a^2 + b^2 ;; ✓ c^2 = 25 ;; c = 5
    Are the lines $7x+2y=3$ and $2x+7y=5$ perpendicular? :: 2x + 7y = 5 ;; ✗ 7y = -2x + 6`,
};
