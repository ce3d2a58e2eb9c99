// Model-written and model-labelled, in the notation of chains.ts.

const tex = String.raw;

export const COURSEWORK: Record<string, string> = {
  'stated conditions': tex`
    Simplify sqrt(x^2) where x < 0 :: ✓ = -x
    Simplify sqrt(x^2) where x < 0 :: ✗ = x
    Show that n/(n+1) < (n+1)/(n+2) for n >= 1 :: n(n+2) < (n+1)^2 ;; ✓ n^2 + 2n < n^2 + 2n + 1
    2 + i is a root of z^3 - 5z^2 + 9z - 5 = 0. Find the other roots. :: (z^2 - 4z + 5)(z - 1) = 0 ;; z = 2 - i, z = 1
    Solve y' = 2x e^(-y) with y(0) = 0 :: ✗ y = ln(x^2)
    If p > q, p + q = 9 and pq = 14, what are p and q? :: (p - 2)(p - 7) = 0 ;; p is the larger, so p = 7, q = 2`,
  'the wording of the instruction': tex`
    Please solve 2x + 3 = 11 :: ✗ 2x = 14 ;; x = 7
    1. Solve 2x + 3 = 11. Explain your logic. :: ✗ 2x = 14
    Use parts to find ∫ x e^x dx :: ✗ = x e^x + e^x + C`,
  'rounding by the digits written': tex`
    30 = 4.9 t^2 ;; ✓ t^2 = 6.12
    ✗ 250 m × 4 = 1009 m
    Given log 2 = 0.3010, work out log 64. :: 6 log 2 ;; = 1.8060`,
  'letters or units': tex`
    Take g = 9.8. :: 2g = 12a ;; a = 1.63
    P = W/t = 61740/24 = 2572.5 W
    ✓ 40 min = 2/3 h
    A 5 kg box rests on a 30° slope (g = 9.8 m/s^2). Find R. :: R = 5g cos 30° = 42.44 N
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
