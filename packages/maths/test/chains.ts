// Model-written and model-labelled. One chain a row: an optional problem before "::", lines between ";;",
// and "✗" before the first wrong line. "?" marks a line that must stay unchecked, and "✓" one that must follow.

const tex = String.raw;

export const CHAINS: Record<string, string> = {
  arithmetic: tex`
    3 + 4 * 2 ;; ✗ = 14
    -3^2 ;; ✗ = 9
    (-3)^2 ;; ✓ = 9
    2^10 ;; ✓ = 1024
    5 - -3 ;; ✓ = 8
    6 ÷ 2(1+2) ;; ✓ = 9
    6 ÷ 2(1+2) ;; ✓ = 1
    6 ÷ 2(1+2) ;; ✗ = 4
    ✓ 12 x 12 = 144 ;; ✗ 144 - 50 = 84
    1/2 + 1/3 ;; ✗ = 2/5
    2 1/2 + 1 3/4 ;; ✓ = 4 1/4
    -2\frac{1}{2} + 1 ;; ✓ = -\frac{3}{2}
    8\frac{1}{3} - \frac{2}{3} ;; ✓ = 7\frac{4}{3} - \frac{2}{3} ;; ✓ = 7\frac{2}{3}
    3\frac{1}{2} ;; ✗ = \frac{3}{2}
    ✓ 15% of 80 = 12
    \frac{3}{4} \times 100 ;; ✓ = 75\%
    \frac{1}{4} ;; ✗ = 0.25\%
    80 + 10\% ;; ✓ = 88
    ✓ 2,5 + 1,5 = 4
    12\,000 + 500 ;; ✓ = 12\,500
    ✓ $4.50 + $2.25 = $6.75
    ? 17 ÷ 5 = 3 r 2
    ? 2:30 + 1:45 = 4:15
    ? half of 10 = 5
    ? 2 * 1500000 = 3 million
    5! ;; ✓ = 120
    \binom{5}{2} ;; ✓ = 10
    0.\overline{3} ;; ✓ = \frac{1}{3}
    \sqrt{9+16} ;; ✗ = 3 + 4
    (-8)^{1/3} ;; ✓ = -2
    0.1 + 0.2 - 0.3 ;; ✓ = 0
    \frac{6}{3-3+1} ;; ✗ = \frac{6}{0}
    (3 \times 10^8)(2 \times 10^{-3}) ;; ✗ = 6 \times 10^{11}
    1000000 + 1 ;; ✗ = 1000002
    (1+2i)(3-i) ;; ✓ = 3 - i + 6i - 2i^2 ;; ✓ = 5 + 5i
    (1+2i)(3-i) ;; ✗ = 1 + 5i
    \sqrt{-16} ;; ✓ = 4i
    ✗ \frac{1}{3} > \frac{1}{2}
    Add in binary: 101 + 11 :: ? 101 + 11 = 1000
    Simplify the Boolean expression. :: A + AB ;; ? = A`,

  rounding: tex`
    2/3 ;; ✓ = 0.67
    2/3 ;; ✓ = 0.666...
    2/3 ;; ✗ = 0.76
    1/4 ;; ✗ = 0.3
    10/3 ;; ✗ = 3
    \sqrt{2} + 1 ;; ✗ \approx 2.42
    \pi \cdot 5^2 ;; ✓ = 78.5
    \pi \cdot 10^2 ;; ✓ = 314
    \pi \cdot 7^2 ;; ✓ = 3.14 \times 49 ;; ✓ = 153.86
    \sqrt{2} + \sqrt{3} ;; ✓ = 1.41 + 1.73 ;; ✓ = 3.15
    4567 \times 3 ;; ✓ \approx 14000
    4567 \times 3 ;; ✓ = 13700 (3 s.f.)
    19.8 \times 5.1 ;; \approx 20 \times 5 ;; ✓ = 100
    7x = 20 ;; ✓ x = 2.86 (2 dp)
    x^2 = 2 ;; ✓ x = \pm 1.41
    2^x = 10 ;; ✓ x = \frac{\ln 10}{\ln 2} ;; ✓ x = 3.32
    2^x = 10 ;; ✓ 0.693x = 2.303 ;; ✓ x = 3.32
    3x > 10 ;; ✓ x > 3.33
    130t = 325 ;; ✗ t = 2.6`,

  simplification: tex`
    (x+3)^2 ;; ✗ = x^2 + 9
    -(x-4) ;; ✗ = -x - 4
    3x + 2x ;; ✗ = 5x^2
    3x + 2 ;; ✗ = 5x
    \frac{x+2}{2} ;; ✗ = x + 1
    \sqrt{a^2+b^2} ;; ✗ = a + b
    \frac{1}{a} + \frac{1}{b} ;; ✗ = \frac{1}{a+b}
    x(x+1) ;; ✓ = x^2 + x
    g(h+1) ;; ✓ = gh + g
    1/2x + 1/2x ;; ✓ = x
    1/2x + 1/2x ;; ✓ = 1/x
    2 m + 3 m ;; ✓ = 5 m
    \sqrt{(x-3)^2} ;; ✓ = |x-3|
    \sqrt{1-\sin^2 x} ;; = \cos x
    ✗ 3(x+2) + x = 3x + 6 + x = 4x + 5
    Expand (x+3)^2 :: ✗ (x+3)^2 = x^2 + 9
    Simplify 3(x+2) - x :: ✓ 3x + 6 - x ;; ✗ 2x + 5
    Simplify 3(x+2) - x :: ✗ = 3x + 2 - x
    Expand (x+1)(x+2) :: x \cdot x = x^2 ;; 2x + x = 3x ;; ✓ x^2 + 3x + 2
    x^2 + 5x + 6 ;; 2 \times 3 = 6 ;; 2 + 3 = 5 ;; ✓ = (x+2)(x+3)
    x^2 + 5x + 6 ;; 2 \times 3 = 6 ;; ✗ = (x+2)(x-3)
    (x+1)(x+2)(x+3) ;; = x^3 + 6x^2 ;; + 11x + 6`,

  equations: tex`
    2x + 3 = 11 ;; ✗ 2x = 14 ;; x = 7
    2x + 3 = 11 => 2x = 8 => x = 4
    ✗ 2x + 3 = 11 => 2x = 8 => x = 5
    2x + 3 = 11 ;; -3 \quad -3 ;; ✓ 2x = 8 ;; ÷2 ;; ✓ so x = 4
    2x + 3 = 11 ;; subtract 3 from both sides ;; ✓ 2x = 8
    2x + 3 = 11 ;; ✓ 2x = 8 \quad (-3) ;; ✓ x = 4 \quad | \div 2
    2x + 4 = 10 ;; ✓ = 2x = 6 ;; ✓ = x = 3
    2x = 8 ;; ✓ x = 8/2 = 4
    2x = 8 ;; ✗ x = 8/2 = 6
    2x = 8 ;; ✓ x = \frac{8}{2} ;; ✗ = 16
    2x + 3 = 2x + 5 ;; ✓ 3 = 5 ;; no solution
    2(x+1) = 2x + 2 ;; ✓ 2x + 2 = 2x + 2 ;; ✓ 0 = 0
    2(x+1) = 2x + 2 ;; ✗ 2x + 1 = 2x + 2
    x^2 - 5x + 6 = 0 ;; ✓ x = 2, 3
    x^2 - 5x + 6 = 0 ;; ✓ x_1 = 2, x_2 = 3
    x^2 - 5x + 6 = 0 ;; ✓ x \in \{2, 3\}
    x^2 - 5x + 6 = 0 ;; ✓ x = 2 and x = 3
    x^2 - 5x + 6 = 0 ;; ✗ x = -2 or x = -3
    x^2 - 5x + 6 = 0 ;; a = 1, b = -5, c = 6 ;; ✓ x = \frac{-b \pm \sqrt{b^2-4ac}}{2a} ;; ✓ = \frac{5 \pm \sqrt{25-24}}{2} ;; ✓ = 3 or 2
    x^2 - 5x + 6 = 0 ;; x = \frac{-b \pm \sqrt{b^2-4ac}}{2a} ;; ✗ x = \frac{-5 \pm \sqrt{25-24}}{2}
    x^2 - 5x + 6 = 0 ;; b^2 - 4ac = 25 - 24 = 1 ;; ✓ x = \frac{5 \pm 1}{2}
    x^2 - 5x + 6 = 0 ;; D = 25 - 24 = 1 ;; ✓ x_1 = (5+1)/2 = 3 ;; ✓ x_2 = (5-1)/2 = 2
    x^2 + 2x + 5 = 0 ;; ✓ x = \frac{-2 \pm \sqrt{-16}}{2} ;; ✓ x = -1 \pm 2i
    x^2 + 2x + 5 = 0 ;; ✗ x = 1 \pm 2i
    x^2 + 4 = 0 ;; ✗ x = \pm 2
    x^3 = 8 ;; ✓ x = 2
    x^3 = 8 ;; ✗ x = \pm 2
    x^4 - 5x^2 + 4 = 0 ;; let u = x^2 ;; ✓ u^2 - 5u + 4 = 0 ;; ✓ u = 1 or u = 4 ;; ✓ x = \pm 1, x = \pm 2
    \frac{x}{3} = \frac{4}{6} ;; ✓ 6x = 12 ;; ✓ x = 2
    x = 3 ;; ✓ x^2 = 9
    2e + 1 = 7 ;; ✓ 2e = 6 ;; ✓ e = 3
    5 \times 10^{-19} q = 10^{-37} ;; ✗ q = 3 \times 10^{-19}
    Solve 2x + 3 = 11 :: ✗ 2x = 14
    Solve 2x + 3 = 11 :: ✗ 2x - 3 = 11 ;; 2x = 14
    Solve 2x + 3 = 11 :: ✓ x = 4
    Tom has 3 more than twice what Ann has, 11 in all. :: ? 2x - 3 = 11 ;; ✓ x = 7`,

  'lost and rejected roots': tex`
    x^3 = 4x ;; ✗ x^2 = 4
    x(x-3) = 0 ;; ✗ x = 3
    x(x-1) = 2(x-1) ;; ✗ x = 2
    |x-3| = 5 ;; ✗ x - 3 = 5 ;; x = 8
    |x-3| = 5 ;; ✓ x - 3 = 5 ;; ✓ x = 8 ;; ✓ x - 3 = -5 ;; ✓ x = -2
    (x-2)(x+3) = 0 ;; ✓ x - 2 = 0 ;; ✓ x + 3 = 0 ;; ✓ x = 2 ;; ✓ x = -3
    (x-2)(x+3) = 0 ;; ✓ x = 2 ;; ✓ or x = -3
    (x-2)(x+3) = 0 ;; ✓ x = 2 ;; ✗ x = 3
    (x-2)(x+3) = 0 ;; x - 2 = 0 ;; x = 2 ;; x + 3 = 0 ;; ✗ x = 3
    (x-2)(x+3) = 0 ;; ✓ x - 2 = 0
    (x-2)(x+3) = 0 ;; ✓ x - 2 = 0 \quad x + 3 = 0 ;; ✓ x = 2 \quad x = -3
    x^2 = 9 ;; x = 3 (x > 0)
    x^2 = 9 ;; ✓ x = 3 since x > 0
    x^2 = 9, x > 0 ;; ✓ x = 3
    x^2 + x = 6 ;; ✓ x = 2 or x = -3 (reject) ;; x = 2
    x^2 + x = 6 ;; x = 2 or x = -3 ;; reject x = -3 ;; x = 2
    Solve x^2 + x = 6 :: x = 2 or x = -3 ;; ✗ x = 2
    c^2 = 3^2 + 4^2 ;; ✓ c^2 = 25 ;; c = 5
    Find the side of a square of area 49. :: x^2 = 49 ;; x = 7
    v^2 = u^2 + 2as ;; v^2 = 0 + 2(10)(20) ;; ✓ v^2 = 400 ;; v = 20
    \sqrt{x+2} = x ;; x + 2 = x^2 ;; x = 2 or x = -1 ;; ✗ x = -1
    \sqrt{x+2} = x ;; x + 2 = x^2 ;; x = 2 or x = -1 ;; \sqrt{-1+2} = -1 ;; 1 \ne -1 ;; ✓ x = 2
    \sqrt{x+2} = x ;; x + 2 = x^2 ;; x = 2 or x = -1 ;; x \ne -1 ;; ✓ x = 2
    \sqrt{x} = -3 ;; ✓ x = 9
    \sqrt{x+5} = x - 1 ;; ✗ x + 5 = x^2 - 1
    \log x + \log(x-3) = 1 ;; ✓ x(x-3) = 10 ;; ✓ x = 5 or x = -2 ;; ✓ x = 5
    \frac{x}{x-2} = \frac{2}{x-2} ;; ✓ x = 2
    e^{2x} - e^x - 6 = 0 ;; ✓ (e^x-3)(e^x+2) = 0 ;; ✓ e^x = 3 or e^x = -2 ;; ✓ x = \ln 3`,

  'checks and side working': tex`
    2x + 3 = 11 ;; x = 4 ;; ✓ Check: 2(4) + 3 = 11 ✓
    2x + 3 = 11 ;; x = 4 ;; 2(4) + 3 ;; ✓ = 11
    2x + 3 = 11 ;; x = 4 ;; LHS = 2(4) + 3 = 11 = RHS
    2x + 3 = 11 ;; x = 4 ;; 2(4) + 3 \stackrel{?}{=} 11 ;; ✓ 11 = 11
    2x + 3 = 11 ;; ✓ 11 - 3 = 8 ;; ✓ 2x = 8 ;; ✓ 8 / 2 = 4 ;; ✓ x = 4
    2x + 3 = 11 ;; 11 - 3 = 8 ;; ✗ 2x = 9
    (x+1)^2 = 2x + 5 ;; ✓ (x+1)^2 = x^2 + 2x + 1 ;; ✓ x^2 + 1 = 5
    x^2 + 6x = 7 ;; (6/2)^2 = 9 ;; ✓ (x+3)^2 = 16
    \sin^2 x + \cos^2 x = 1 ;; ? 2\sin x = 1
    2x = 8 ;; x = 4 ;; ? 3x + 1 = 7 ;; ✓ x = 2
    (a) 2x = 8 ;; ✓ x = 4 ;; (b) x + 1 = 7 ;; ✓ x = 6
    a) x^2 = 4 ;; b) x^2 = 9 ;; ✓ x = \pm 3
    2x + 1 = 7 ;; (b) ;; 3x = 12 ;; ✗ x = 3
    1. 2x + 1 = 7 ;; ? 2. 3x = 12
    2x + 1 = 7 ;; x \heartsuit 2 = 6 ;; ? x = 4
    23 \times 17 ;; 23 \times 10 ;; ✓ = 230 ;; 23 \times 7 ;; ✓ = 161`,

  inequalities: tex`
    -3x \ge 9 ;; ✓ x \le -3
    5 - x > 2 ;; ✓ -x > -3 ;; ✗ x > 3
    -x/2 <= 4 ;; ✗ x <= -8
    3 < x ;; ✓ x > 3
    x^2 > 4 ;; ✗ x > 2
    x^2 < 9 ;; ✗ x < 3
    x^2 > 4 ;; ✓ x < -2 or x > 2
    x^2 > 4 ;; ✓ x < -2, x > 2
    x^2 > 4 ;; ✓ (-\infty, -2) \cup (2, \infty)
    2x + 1 \ge 7 ;; x \ge 3 ;; ✗ x \in (3, \infty)
    -4 < -2x \le 6 ;; ✓ 2 > x \ge -3 ;; ✓ [-3, 2)
    \frac{1}{x} < 2 ;; ✗ 1 < 2x
    \frac{x-1}{x+2} \ge 0 ;; ✗ x \le -2 or x \ge 1
    |x-5| < 4 ;; x - 5 < 4 ;; x < 9 ;; x - 5 > -4 ;; x > 1 ;; ✓ 1 < x < 9
    x^2 - x - 6 < 0 ;; (x-3)(x+2) = 0 ;; x = 3 or x = -2 ;; ✓ -2 < x < 3
    x^2 - x - 6 < 0 ;; x = 3 or x = -2 ;; ✗ x < -2 or x > 3
    x^2 - x - 6 > 0 ;; x = 0 ;; -6 > 0 ;; ✓ x < -2 or x > 3
    \sqrt{x} < 3 ;; ✓ 0 \le x < 9
    0.5^x < 0.25 ;; ✗ x < 2
    5n > 21 ;; n > 4.2 ;; n \ge 5
    2x - y > 4 ;; ✗ y > 2x - 4
    Solve 2x < 8 and x + 1 > 0 :: ✓ x < 4 ;; ✓ x > -1 ;; ✓ -1 < x < 4`,

  formulas: tex`
    v = u + at ;; ✓ v - u = at ;; ✓ t = (v-u)/a
    v = u + at ;; ✗ v + u = at
    A = \pi r^2 ;; ✓ r = \sqrt{\frac{A}{\pi}}
    A = \pi r^2 ;; ✗ r = \frac{\sqrt{A}}{\pi}
    \frac{1}{f} = \frac{1}{u} + \frac{1}{v} ;; ✗ f = u + v
    \frac{1}{f} = \frac{1}{u} + \frac{1}{v} ;; ✓ f = \frac{uv}{u+v}
    T = 2\pi\sqrt{\frac{L}{g}} ;; ✓ T^2 = 4\pi^2\frac{L}{g} ;; ✗ g = \frac{T^2}{4\pi^2 L}
    mgh = \frac{1}{2}mv^2 ;; ✓ gh = \frac{1}{2}v^2 ;; ✓ v = \sqrt{2gh}
    mgh = \frac{1}{2}mv^2 ;; ✗ v = \sqrt{gh}
    V = IR ;; ✗ I = VR
    V = IR ;; ✗ I = R/V
    F = \frac{9}{5}C + 32 ;; ✗ C = \frac{5}{9}F - 32
    y = \frac{x+1}{x-2} ;; ✓ xy - 2y = x + 1 ;; ✓ x = \frac{2y+1}{y-1}
    y = 2(x+1) ;; ✗ y = 2x + 1
    F = ma ;; ? W = Fd
    s = ut + \frac{1}{2}at^2 ;; s = \frac{1}{2}at^2
    Find the inverse of y = 2x + 3 :: y = 2x + 3 ;; x = 2y + 3 ;; ✓ y = \frac{x-3}{2}
    y = 2x + 3 ;; x = 2y + 3 ;; ✓ y = \frac{x-3}{2}
    Make t the subject of v = u + at :: ✗ t = \frac{v+u}{a}`,

  systems: tex`
    x + y = 10 ;; x - y = 2 ;; ✓ 2x = 12 ;; ✓ x = 6 ;; ✓ 6 + y = 10 ;; ✓ y = 4
    x + y = 10 ;; x - y = 2 ;; ✗ 2x = 8 ;; x = 4
    x + y = 10 ;; x - y = 2 ;; 2x = 12 ;; x = 6 ;; ✗ y = 5
    x + y = 10 ;; ? x - y = 2
    2x + 3y = 12 (1) ;; x - y = 1 (2) ;; ✓ (2) × 3: 3x - 3y = 3 ;; ✓ 5x = 15 ;; ✓ x = 3, y = 2
    2x + 3y = 12 ;; x - y = 1 ;; ✗ 3x - 3y = 1 ;; 5x = 13
    y = 2x + 1 ;; 3x + y = 11 ;; ✓ 3x + 2x + 1 = 11 ;; ✓ x = 2 ;; ✓ y = 2(2) + 1 = 5
    y = 2x + 1 ;; 3x + 2y = 16 ;; ✗ 3x + 4x + 1 = 16
    y = 2x + 1 ;; ? 3x + y = 11
    x + y = 10 ;; ✓ y = 10 - x ;; x - y = 2 ;; ✓ x - (10 - x) = 2 ;; ✓ x = 6
    x + y = 10, x - y = 2 ;; ✓ (x, y) = (6, 4)
    \begin{cases} x + y = 10 \\ x - y = 2 \end{cases} ;; ✗ x = 4, y = 6
    x + y + z = 6 ;; x - y + z = 2 ;; x + y - z = 0 ;; ✓ 2y = 4 ;; ✓ x + z = 4 ;; ✓ z = 3 ;; ✗ x = 2
    y = x^2 ;; y = x + 2 ;; ✓ x^2 = x + 2 ;; ✓ x = 2 or x = -1 ;; ✓ y = 4 or y = 1
    x + y = 2 ;; x + y = 3 ;; 0 = 1
    Solve x + y = 10 and x - y = 2 :: ✓ 2x = 12 ;; ✓ x = 6 ;; ✓ y = 4
    Solve x + y = 10 and x - y = 2 :: ✗ y = 10 + x`,

  'substituting values': tex`
    x = 4 ;; 2x + 3 ;; ✓ = 2(4) + 3 ;; ✓ = 11
    x = -2 ;; x^2 + 1 ;; ✗ = -4 + 1
    2x + 3 ;; = 2(4) + 3 ;; ✓ = 11
    Evaluate 3a - b when a = 2 and b = -1 :: ✗ = 6 - 1
    v = u + at ;; v = 3 + 2(4) ;; ✗ v = 20
    v = u + at ;; 20 = 5 + 3t ;; ✓ t = 5
    u = 3, a = 2, t = 4 ;; v = u + at ;; ✗ v = 3 + 2 + 4
    A = \pi r^2 ;; = \pi \times 9 ;; ✓ = 28.3
    y = 2x + 1 ;; ✓ when x = 2, y = 5 ;; ✓ when x = 3, y = 7
    y = 2x + 1 ;; ✓ y = 7 when x = 3
    y = 2x + 1 ;; x = 0 ;; ✓ y = 1 ;; y = 0 ;; ✓ x = -1/2
    y = x^2 - 4 ;; 0 = x^2 - 4 ;; ✓ x = \pm 2
    f(x) = x^2 + 1 ;; ✓ f(3) = 10 ;; ✗ f(-2) = -3
    f(x) = x^2 ;; ✗ f(x+h) = x^2 + h^2
    f(x) = 2x + 1 ;; g(x) = x^2 ;; ✓ f(g(x)) = 2x^2 + 1
    f(x) = 2x + 1 ;; f(x) = 7 ;; ✓ 2x + 1 = 7 ;; ✓ x = 3
    A = 2 \times 3 ;; A = 6 ;; A = 4 \times 5 ;; ✓ A = 20`,
};
