// Model-written and model-labelled, in the notation of chains.ts.

const tex = String.raw;

export const COURSEWORK: Record<string, string> = {
  'stated conditions': tex`
    Simplify sqrt(x^2) where x < 0 :: ✓ = -x
    Simplify sqrt(x^2) where x < 0 :: ✗ = x
    Show that n/(n+1) < (n+1)/(n+2) for n >= 1 :: n(n+2) < (n+1)^2 ;; ✓ n^2 + 2n < n^2 + 2n + 1
    2 + i is a root of z^3 - 5z^2 + 9z - 5 = 0. Find the other roots. :: (z^2 - 4z + 5)(z - 1) = 0 ;; z = 2 - i, z = 1
    Solve y' = 2x e^(-y) with y(0) = 0 :: ✗ y = ln(x^2)
    The area under y = 2x between x = 1 and x = b is 8. Find b. :: b^2 - 1 = 8 ;; b = 3
    Solve x^3 - 8 = 0 in C, from the real root x = 2. :: ✓ x = 2, x = -1 + √3 i, x = -1 - √3 i
    If p > q, p + q = 9 and pq = 14, what are p and q? :: (p - 2)(p - 7) = 0 ;; p is the larger, so p = 7, q = 2`,
  'the wording of the instruction': tex`
    Please solve 2x + 3 = 11 :: ✗ 2x = 14 ;; x = 7
    1. Solve 2x + 3 = 11. Explain your logic. :: ✗ 2x = 14
    Use parts to find ∫ x e^x dx :: ✗ = x e^x + e^x + C`,
  'a question about something other than its maths': tex`
    Solve 3x + 1 = 11 to the nearest whole number. :: 3x = 10 ;; x = 3.33 ;; x = 3
    Find the integer solutions of 2x^2 - 5x + 2 = 0. :: (2x - 1)(x - 2) = 0 ;; x = 2
    Estimate 19.8 × 5.1 :: 20 × 5 ;; = 100
    Find the reciprocal of 2/3 + 1/6. :: 2/3 + 1/6 = 5/6 ;; 6/5
    Find half of 3x + 8. :: (3x + 8)/2 ;; = 1.5x + 4
    Find the maximum of f(x) = x^3 - 3x :: f'(x) = 3x^2 - 3 = 0 ;; x = -1 ;; f(-1) = 2
    Solve x = cos x by iteration starting at x = 1 :: x = cos 1 = 0.540 ;; x = 0.858 ;; x = 0.654
    Use bisection on x^2 - 2 = 0 with [1, 2], two steps :: x = 1.5 ;; x = 1.25
    Find a counterexample to (a + b)^2 = a^2 + b^2 :: a = 1, b = 1 ;; 4 ≠ 2
    Find the slant asymptote of y = (x^2 + 1)/x :: y = x + 1/x ;; y = x
    Round 7/3 up to a whole number :: 2.33 ;; 3
    Square 2x - 3. :: (2x - 3)^2 ;; = 4x^2 - 12x + 9
    Write down the conjugate of 3 + 4i :: 3 - 4i
    Write the negation of x > 3. :: x <= 3
    Find the homogeneous solution of y' + 2y = 6. :: y' + 2y = 0 ;; y = Ae^(-2x)
    V = IR. If R = 4 is halved while V = 12, find the new I. :: R = 2 ;; I = 12/2 = 6
    Differentiate the product of x^2 and e^x :: y = x^2 e^x ;; y' = 2x e^x + x^2 e^x
    Find the third partial sum of ∑_{n=1}^{∞} 1/2^n :: 1/2 + 1/4 + 1/8 ;; = 7/8
    Find the sum of the eigenvalues of [[2, 1], [1, 2]] :: λ = 1, 3 ;; sum = 4
    Find the reciprocal of 1 + i :: 1/(1 + i) ;; = (1 - i)/2
    For which x is 2x + 1 > 5 false? :: x <= 2
    Express 3/8 as a percentage :: 3/8 × 100 ;; = 37.5%
    Find twice 3x + 4 :: 6x + 8`,
  'rounding by the digits written': tex`
    30 = 4.9 t^2 ;; ✓ t^2 = 6.12
    ✗ 250 m × 4 = 1009 m
    Given log 2 = 0.3010, work out log 64. :: 6 log 2 ;; = 1.8060`,
  'letters or units': tex`
    Take g = 9.8. :: 2g = 12a ;; a = 1.63
    P = W/t = 61740/24 = 2572.5 W
    ✓ 40 min = 2/3 h
    A 5 kg box rests on a 30° slope (g = 9.8 m/s^2). Find R. :: R = 5g cos 30° = 42.44 N
    Find $p = \rho g h$ if $h = 2$ m, $\rho = 1000$ kg/m³, $g = 9.81$ m/s². :: p = 19620 \text{ Pa}
    v^2 = 2as ;; ✓ s = v^2/(2a)
    \frac{6.63\times10^{-34}J\cdot s}{(9.11\times10^{-31} kg)(0.167\times10^{-9}m)} ;; ✓ =4.36\times10^{6} m/s
    Pressure at height $h$ km is $p = 90e^{-h/7}$ kPa. Where is it 45 kPa? :: e^{h/7} = \frac{90}{45} ;; h = 4.85 \text{ km}`,
  notation: tex`
    Simplify (3 + j4)(2) :: ✓ = 6 + j8
    Simplify (1 + j)^2 :: ✗ = 2 + 2j
    Solve z/(z + 4) = 1 + i :: ✓ z = -4 + 4i
    Solve di/dt + 2i = 6 with i(0) = 0 :: ✓ i = 3 - 3e^(-2t)
    Work out (3, 4) + (-2, 5) :: ✗ = (1, 8)
    ✓ 7,5 : 2,5 = 3
    250,000 = 19x ;; ✓ x = 13157.89
    A mass is M = 80e^(-0.1t). Find M when t = 0. :: M(0) = 80`,
  'earlier facts and shorthand': tex`
    sin A = 8/17 ;; cos A = -15/17 ;; sin 2A = 2(8/17)(-15/17) ;; ✓ = -240/289
    Find 15% of 80 :: 10% = 8 ;; 5% = 4 ;; 15% = 12
    Solve sin x = cos x on [0, π] :: cos x = 0 does not work ;; tan x = 1 ;; x = π/4
    A law is y = ax + b. y = 7 when x = 2, and y = 13 when x = 5. Find a and b. :: 2a + b = 7 ;; 5a + b = 13 ;; a = 2, b = 3`,
  "the problem's values": tex`
    ✗ F = 0.5 × 9.8 = 49 N
    A car does 250 km in 4 h. Find its speed. :: ✗ v = 520/4 ;; = 130 km/h`,
};
