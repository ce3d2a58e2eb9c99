// Model-written and model-labelled, in the notation of chains.ts.

const tex = String.raw;

export const HABITS: Record<string, string> = {
  'ways of solving': tex`
    x^2 = 25 ;; ✗ x = 5
    x^2 - 4x = 0 ;; x^2 = 4x ;; ✗ x = 4
    t^2 = 5t ;; ✗ t = 5
    (x+1)^2 = 9 ;; ✗ x + 1 = 3 ;; x = 2
    x^4 = 16 ;; ✗ x = 2
    x^2 = 2 ;; ✗ x \approx 1.41
    \sin x \cos x = 0 ;; ✓ \sin x = 0
    \tan x = 1 ;; ✓ x = \frac{\pi}{4} + k\pi
    2\cos x = 1 ;; ✗ x = \frac{\pi}{6}
    x e^x = 0 ;; ✓ x = 0
    (x^2+1)(x-2) = 0 ;; ✓ x = 2
    x^2 = x ;; x = 1 \text{ or } x = 0
    x(x+5) = 24 ;; x^2 + 5x - 24 = 0 ;; x = 3 \text{ or } x = -8 ;; x = 3 \text{ (length must be positive)}
    x^2 + 5x - 24 = 0 ;; x = 3 \text{ or } x = -8 \text{ (rejected)} ;; x = 3
    x^2 + 5x - 24 = 0 ;; x = 3, \quad x = -8 \ (\text{extraneous}) ;; \therefore x = 3
    t^2 - 4t - 5 = 0 ;; (t-5)(t+1) = 0 ;; t = 5 \text{ s}
    \sqrt{2x+3} = x ;; 2x + 3 = x^2 ;; (x-3)(x+1) = 0 ;; ✓ x = 3
    \sqrt{2x+3} = x ;; x^2 - 2x - 3 = 0 ;; x = 3, -1 ;; \text{check } x = -1: \sqrt{1} = -1 ;; x = 3
    3x + 2 = 14 ;; x = 4 ;; \text{check: } 3 \times 4 + 2 = 14 \checkmark
    3x + 2 = 14 ;; x = 4 ;; 3(4) + 2 = 14 ;; 12 + 2 = 14 ;; 14 = 14
    3x + 2 = 14 ;; 3x = 12 ;; 12 \div 3 ;; x = 4
    3x + 2 = 14 ;; 3x = 12 ;; 12 \div 3 ;; = 4 ;; x = 4
    2x^2 + 7x + 3 = 0 ;; ac = 6 ;; 6 + 1 = 7 ;; ✓ 2x^2 + 6x + x + 3 = 0
    x^2 + 2x - 8 = 0 ;; \Delta = 4 + 32 = 36 ;; \sqrt{\Delta} = 6 ;; ✓ x = \frac{-2 \pm 6}{2} ;; ✓ x = 2, x = -4
    x^2 + 2x - 8 = 0 ;; x = \frac{-2 + 6}{2} = 2 ;; x = \frac{-2 - 6}{2} = -4
    x^2 + 2x - 8 = 0 ;; x = -\frac{b}{2a} = -1
    y = x^2 + 2x - 8 ;; x = -\frac{2}{2} = -1 ;; ✓ y = 1 - 2 - 8 = -9
    \frac{x}{2} + \frac{x}{3} = 5 ;; LCD = 6 ;; ✓ 3x + 2x = 30
    \frac{1}{x-2} = 3 ;; x \ne 2 ;; ✓ 1 = 3(x-2)
    \frac{1}{x-2} = 3 ;; x - 2 \ne 0 ;; ✗ 1 = 3x - 2
    \sqrt{x-1} = 2 ;; x - 1 \ge 0 ;; x \ge 1 ;; ✓ x - 1 = 4
    \sqrt{x-1} < 2 ;; x - 1 \ge 0 ;; x \ge 1 ;; x - 1 < 4 ;; x < 5 ;; 1 \le x < 5
    \frac{2}{x-1} > 1 ;; x - 1 > 0 ;; 2 > x - 1 ;; 1 < x < 3`,

  'ways of labelling': tex`
    \text{(a) } 2x = 6 ;; x = 3 ;; \text{(b) } 2x = 10 ;; ✓ x = 5
    (i) 2x = 6 ;; (ii) 2x = 10
    \text{Part (b)} ;; 2x = 6
    2x = 6 ;; \text{(b)} ;; 2x = 10
    2x = 6 ;; b. 2x = 10
    2x = 6 ;; Q2) 2x = 10
    2x = 6 ;; \textbf{(b)}\; 2x = 10
    2x = 6 ;; (b) (x+1)^2 = 4
    2x = 6 ;; (b) -x = 4
    2x = 6 ;; b)2x = 10
    2x = 6 ;; 2) \frac{x}{2} = 4`,

  'ways of substituting': tex`
    x + y = 7 \quad \text{(1)} ;; 2x = y + 2 \quad \text{(2)}
    x + y = 7 ;; 2x = y + 2 ;; ✓ 3x = 9
    x + y = 7 ;; 2x - y = 2 ;; ✓ y = 7 - x ;; ✗ 2x - 7 - x = 2
    x + y = 7 ;; 2x - y = 2 ;; ✗ y = 7 + x
    x + y = 7 ;; 2x - y = 2 ;; ✗ x = 4, y = 3
    x + y = 7 ;; 2x - y = 2 ;; 3x = 9 ;; x = 3 ;; y = 4 ;; (3, 4)
    2x + 3y = 13 ;; 4x - y = 5 ;; ✓ 4x + 6y = 26 ;; ✓ 7y = 21 ;; ✓ y = 3 ;; ✓ x = \frac{13 - 9}{2} = 2
    0.5x + 0.2y = 1.3 ;; x - y = 0.3 ;; ✓ x \approx 1.94
    x = 3 ;; y = 2x^2 ;; ✗ y = 36
    x = -3 ;; y = x^2 - x ;; ✓ y = 9 + 3 ;; ✓ y = 12
    a = 2, b = -3 ;; a^2 - 2b ;; ✗ = 4 - 6
    r = 3 ;; V = \frac{4}{3}\pi r^3 ;; ✓ V = 36\pi ;; ✓ \approx 113.1
    g = 9.81 ;; W = 5g ;; ✓ W = 49.05
    W = 5g ;; W = 49
    v = 3t^2 ;; v(2) = 12`,

  'ways of writing numbers': tex`
    3(x+2) ;; 3x + 6 ;; ✗ 3x + 5
    5 + 3 = 8 ;; 8 \times 2 = 16 ;; ✗ 16 - 1 = 14
    7 \times 8 ;; 9 \times 6
    12.5\% ;; ✓ = \frac{1}{8}
    0.1\dot{6} ;; ✓ = \frac{1}{6}
    1\tfrac{1}{2} \times 2 ;; ✓ = 3
    1 1/2 x 2 ;; ✓ = 3
    ½ + ¼ ;; ✓ = ¾
    √(16) + √9 ;; ✓ = 7
    2**3 ;; ✓ = 8
    3.5 × 10⁻³ ;; ✓ = 0.0035
    6.02 \times 10^{23} \div 2 \times 10^{3} ;; ✓ = 3.01 \times 10^{20}
    6.674 \times 10^{-11} \times 5.97 \times 10^{24} ;; ✓ = 3.98 \times 10^{14}
    \frac{1}{3} ;; ✓ \approx 33\%
    \frac{2}{3} ;; ✓ \approx 0.7
    \frac{7}{8} ;; ✓ = 0.88
    \frac{1}{7} ;; ✗ \approx 0.15
    e^2 ;; ✓ = 7.39
    \sqrt{10} ;; ✓ = 3.2
    \sqrt{10} ;; ✗ = 3.5
    \sqrt{2} \cdot 100 ;; ✓ = 141
    2\pi(6.4 \times 10^6) ;; ✓ = 4.0 \times 10^7
    \frac{9.8 \times 25}{2} ;; ✓ = 123
    9.81 \times 70 ;; ✓ = 687
    9.81 \times 70 ;; ✓ = 690
    -2^2 + 1 ;; ✓ = -3
    \frac{-3}{-6} ;; ✗ = -\frac{1}{2}
    |3 - 5| - |{-2}| ;; ✓ = 0
    \log_{10} 0.01 ;; ✓ = -2
    \log_2 \frac{8}{2} ;; ✓ = 2
    \ln 2 + \ln 3 ;; ✗ = \ln 5
    e^{\ln x} ;; ✓ = x
    \ln(2)x ;; ✓ = x \ln 2
    \sin x^2 ;; ✗ = \sin^2 x
    \frac{\sin 2x}{2} ;; ✗ = \sin x
    \cos(-x) ;; ✗ = -\cos x
    \sinh x ;; ✓ = \frac{e^x - e^{-x}}{2}
    \arcsin(\sin x) ;; = x
    \cot^{-1} 1 ;; = \frac{\pi}{4}
    \frac{\pi}{6} ;; ✓ = 30^\circ
    30 \times \frac{\pi}{180} ;; ✓ = 0.524
    30^\circ \times \frac{\pi}{180} ;; ✓ = \frac{\pi}{6}
    \frac{\pi}{3} \times \frac{180}{\pi} ;; ✓ = 60^\circ
    \frac{60^\circ}{360^\circ} \times 2\pi(3) ;; ✓ = \pi`,

  'ways of writing calculus': tex`
    \int \frac{1}{x} dx ;; ✓ = \ln(2x) + C
    \int \frac{1}{1-x} dx ;; ✗ = \ln|1-x| + C
    \int \frac{1}{x-5} dx ;; ✓ = \ln(x-5) + C
    \int \sqrt{1-x^2}\,dx ;; ✓ = \frac{1}{2}(x\sqrt{1-x^2} + \arcsin x) + C
    \int \frac{dx}{\sqrt{x^2-1}} ;; ✓ = \ln(x + \sqrt{x^2-1}) + C
    \int x^n dx ;; ✓ = \frac{x^{n+1}}{n+1} + C
    \int a^x dx ;; ✗ = a^x \ln a + C
    \int (x+1)^2 dx ;; = \frac{(x+1)^3}{3} + C_1 ;; ✓ = \frac{x^3}{3} + x^2 + x + C_2
    \int 2x dx ;; ✓ = x^2 + A
    \int 4x dx ;; = 2(x^2 + C) ;; ✓ = 2x^2 + C
    I = \int x dx ;; ✗ I = x^2 + C
    \int \sin(y) \, \mathrm{d}y ;; ✓ = -\cos y + C
    \frac{\mathrm{d}}{\mathrm{d}x}(x^3) ;; ✗ = 3x^3
    \frac{d}{dx}\int_0^x t^2 dt ;; = x^2
    \frac{d}{dx}[e^{x}\operatorname{atan}(x)] ;; = e^x \arctan x + \frac{e^x}{1+x^2}
    \frac{d}{dx}[\sqrt{x}] ;; ✓ = \frac{1}{2}x^{-1/2}
    \frac{d}{dx}|x| ;; = 1
    \frac{d}{dx}[\frac{1}{x}] ;; ✗ = \ln x
    y = 3x^2 ;; y' = 6x ;; ✓ y'(1) = 6
    V = \frac{4}{3}\pi r^3 ;; \frac{dV}{dt} = 4\pi r^2 \frac{dr}{dt}
    x^2 + y^2 = 25 ;; 2x\frac{dx}{dt} + 2y\frac{dy}{dt} = 0
    y = x^2 ;; \frac{\partial y}{\partial x} = 2x
    x = t^2, y = t^3 ;; \frac{dy}{dx} = \frac{3t}{2}`,

  'ways of writing units': tex`
    5\,\mathrm{km} + 300\,\mathrm{m} ;; ✓ = 5.3\,\mathrm{km}
    20\,\mathrm{m/s} \times 5\,\mathrm{s} ;; ✗ = 100\,\mathrm{m/s}
    9.8\,\mathrm{m}/\mathrm{s}^2 \times 2\,\mathrm{s} ;; ✓ = 19.6\,\mathrm{m}/\mathrm{s}
    9.8\,\text{m/s}^2 \times 2\,\text{s} ;; ✓ = 19.6\,\text{m/s}
    9.8\text{ m s}^{-2} \times 2\text{ s} ;; ✓ = 19.6\text{ m s}^{-1}
    2\,\mathrm{kg} \times 3\,\mathrm{ms^{-2}} ;; ✓ = 6\,\mathrm{N}
    36\,\frac{\mathrm{km}}{\mathrm{h}} ;; ✓ = 10\,\frac{\mathrm{m}}{\mathrm{s}}
    2\,\mathrm{g/cm^3} ;; ✓ = 2000\,\mathrm{kg/m^3}
    1\,\mathrm{h}\,30\,\mathrm{min} ;; = 90\,\mathrm{min}
    90\,\mathrm{min} ;; ✗ = 1.3\,\mathrm{h}
    10\,\mathrm{N} \times 2\,\mathrm{m} ;; ✓ = 20\,\mathrm{Nm}
    10 N * 2 m ;; ✗ = 20 W
    100 km / 2 h ;; ✗ = 50 km
    12 V / 3 A ;; ✓ = 4 ohm
    2\,\mathrm{mol} \times 18\,\mathrm{g/mol} ;; ✓ = 36\,\mathrm{g}
    8 bits * 4 ;; = 32 bits
    1\,\mathrm{kB} ;; = 1024\,\mathrm{B}
    3 \text{ apples} + 2 \text{ apples} = 5 \text{ apples}
    \$20 \times 3 ;; ✗ = \$50
    A stone falls for 2 s. Speed? :: v = u + a t ;; v = 0 + 9.8 m/s^2 * 2 s ;; ✗ v = 19.6 m
    s = 0 \times 2\,\mathrm{s} + \frac{1}{2}(9.8\,\mathrm{m/s^2})(2\,\mathrm{s})^2 ;; ✓ s = 19.6\,\mathrm{m}
    2\,\mathrm{km^{-1}} \times 1\,\mathrm{km} ;; ✓ = 2
    1000\,\mathrm{kgm^{-3}} \times 2\,\mathrm{m}^3 ;; ✓ = 2000\,\mathrm{kg}`,

  'ways of starting from a problem': tex`
    Solve: $x^2 = 9$ :: x^2 = 9 ;; ✗ x = 3
    Solve for x: 5x - 3 = 2x + 9 :: 5x - 2x = 9 + 3 ;; 3x = 12 ;; ✓ x = 4
    Solve the equation 2(x - 1) = 8. :: ✗ 2x - 1 = 8
    Solve 3x + 5 = 20 and give your answer to 2 decimal places :: ✗ 3x = 25
    Solve the inequality -3x > 12 :: ✗ x > -4
    Solve x^2 - 5x + 6 = 0 :: x^2 - 5x = -6 ;; ✓ (x - 2.5)^2 = 0.25
    Solve x^2 - 5x + 6 = 0 :: a = 1 ;; b = -5 ;; c = 6 ;; ✓ x = (5 +- 1)/2
    Solve x^2 - 5x + 6 = 0 :: x^2 - 5x + 6 ;; = (x-2)(x-3) ;; ✓ x = 2 or x = 3
    Solve x^2 - 5x + 6 = 0 :: x^2 - 5x + 6 = (x-2)(x-3) ;; ✓ x = 2 or x = 3
    Solve x^3 - 6x^2 + 11x - 6 = 0 :: x = 1 ;; x^2 - 5x + 6 = 0 ;; x = 2, 3
    Solve x^3 - 6x^2 + 11x - 6 = 0 :: (x-1)(x^2-5x+6) = 0 ;; x^2 - 5x + 6 = 0
    Factorise x^2 - 5x + 6 :: ✗ (x+2)(x+3)
    Factorise x^2 - 5x + 6 :: x^2 - 5x + 6 = 0 ;; x = 2, 3 ;; ✓ (x-2)(x-3)
    Simplify 12/18 :: 12/6 = 2 ;; 18/6 = 3 ;; ✓ 2/3
    Work out 23 x 17 :: 230 ;; 161 ;; 391
    Work out 3/4 + 1/6 :: 3/4 = 9/12 ;; 1/6 = 2/12 ;; ✓ 9/12 + 2/12 = 11/12
    Work out 3/4 + 1/6 :: ✗ 3/4 + 1/6 = 4/10
    Expand (x+1)(x+2) :: x(x+2) ;; = x^2 + 2x
    Differentiate y = (2x+1)^3 :: 2x + 1
    Differentiate y = x^2 + 3x :: y = x^2 + 3x ;; ✗ dy/dx = 2x
    Differentiate x^2 + 3x :: 2x ;; 3 ;; ✓ 2x + 3
    Find the derivative of f(x) = x^2 at x = 3 :: f'(x) = 2x ;; ✓ f'(3) = 6
    Find the second derivative of x^3 :: 3x^2 ;; 6x
    Evaluate $\int_0^1 x^2 dx$ :: x^3/3 ;; = 1/3
    Integrate x cos(x) :: u = x ;; x sin x
    Find x if 2x + 1 = 7 :: ✗ x = 4
    Find y when x = 3 if y = 2x + 1 :: ✗ y = 8
    Find the gradient of 2x + y = 4 :: y = -2x + 4 ;; m = -2
    Find the line parallel to y = 2x + 1 through (1, 5) :: y = 2x + c ;; 5 = 2 + c ;; c = 3 ;; y = 2x + 3
    Find the line perpendicular to y = 2x + 1 through (0, 3) :: y = 2x + 1 ;; y = -x/2 + 3
    y - 5 = 2(x - 1) ;; y = 2x + 3 ;; y = -x/2 + 1
    Show that (x+1)^2 - 1 = x(x+2) :: (x+1)^2 - 1 = x^2 + 2x ;; x(x+2) = x^2 + 2x
    A rectangle has width x and length x + 3. Its area is 40. :: x(x+3) = 40 ;; (x+8)(x-5) = 0 ;; x = 5 ;; x + 3 = 8
    A ball is thrown up. h = 20t - 5t^2. When does it land? :: 20t - 5t^2 = 0 ;; 20 = 5t ;; t = 4
    Two numbers add to 10 and differ by 2. :: a + b = 10 ;; a = b + 2 ;; ✓ 2b + 2 = 10
    Find the total resistance. :: R = 2 + 3 ;; R = 5 ;; I = 10/5 ;; V = 2 \times 2 ;; V = 4 ;; V = 6
    T - mg = ma ;; Mg - T = Ma ;; ✓ Mg - mg = (M+m)a
    T - 20 = 2a ;; 30 - T = 3a ;; ✓ 10 = 5a
    T - 20 = 2a ;; 30 - T = 3a
    5 = 2I_1 + I_2 ;; 3 = I_1 + 4I_2
    x_{n+1} = x_n / 2 ;; x_1 = 4 ;; x_2 = 2
    T(n) = 2T(n/2) + n ;; T(n) = 4T(n/4) + 2n
    O(2n) = O(n)
    O(n^2 + n) ;; = O(n^2)
    P(A) = 0.3 ;; P(B) = 0.5 ;; P(A \cap B) = 0.15
    P(X = 1) = 0.2 ;; P(X = 2) = 0.5
    u_n = 2n + 1 ;; u_5 = 11`,
};
