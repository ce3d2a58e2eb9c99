// Model-written and model-labelled, in the notation of chains.ts.

const tex = String.raw;

export const FURTHER_CHAINS: Record<string, string> = {
  'trigonometry and logarithms': tex`
    \sin(a+b) ;; ✗ = \sin a + \sin b
    \sin 2x ;; ✓ = 2 \sin x \cos x
    sin(2x) ;; ✗ = 2sin(x)
    \cos 60 ;; ✓ = 0.5
    \cos 60^\circ ;; ✗ = \frac{\sqrt{3}}{2}
    \sin x = 0.5 ;; ✓ x = \sin^{-1}(0.5) ;; ✓ x = 30
    \sin x = 0.5 ;; ✓ x = 30°, 150°
    \sin x = 0.5 ;; ✗ x = 60°
    \tan\theta = \frac{3}{4} ;; ✓ \theta = 36.9^\circ
    \sin 30 = \frac{x}{10} ;; ✓ x = 5
    \frac{a}{\sin 40^\circ} = \frac{7}{\sin 65^\circ} ;; ✓ a = 4.96
    \sin 2x = 1 ;; ✓ 2x = \frac{\pi}{2} ;; ✓ x = \frac{\pi}{4}
    \cos x = 0 ;; ✓ x = \frac{\pi}{2} + n\pi
    \cos x = 0 ;; ✗ x = \frac{\pi}{2} + \frac{n\pi}{2}
    2\sin x\cos x = \sin x ;; ✗ 2\cos x = 1
    Solve 2 sin x = 1 for 0 <= x < 2pi :: sin x = 1/2 ;; ✗ x = pi/6
    Solve 2 sin x = 1 for 0 <= x < 2pi :: ✓ x = pi/6 or x = 5pi/6
    Solve $\sin x = 0.5$ for $0^\circ \le x \le 90^\circ$ :: ✓ x = 30^\circ
    x + 30° = 90° ;; ✓ x = 60
    \ln(x+y) ;; ✗ = \ln x + \ln y
    \log(x+1)^2 ;; ✓ = 2\log(x+1)
    \frac{\log 8}{\log 2} ;; ✗ = \log 4
    \log_2 8 + \log 100 ;; ✓ = 5
    \ln x = 2 ;; ✓ x = e^2`,

  derivatives: tex`
    y = x^3 + 2x ;; ✓ dy/dx = 3x^2 + 2 ;; ✓ d^2y/dx^2 = 6x
    y = x^3 + 2x ;; ✗ y' = 3x^2 + 2x
    f(x) = x^2 \sin x ;; ✗ f'(x) = 2x \cos x
    f(x) = x^3 ;; ✓ f'(x) = 3x^2 ;; ✓ f'(2) = 12 ;; ✗ f''(x) = 3x
    f(x) = x^2 - 4x ;; f'(x) = 2x - 4 ;; f'(x) = 0 ;; ✓ 2x - 4 = 0 ;; ✓ x = 2
    y = x^2 - 4x ;; dy/dx = 2x - 4 = 0 ;; ✓ x = 2 ;; ✓ y = -4
    ✗ d/dx (e^{3x}) = e^{3x}
    ✓ (x^2 + 1)' = 2x
    \frac{d}{dx} x^2 + 3x ;; ✓ = 2x + 3
    \frac{d}{dx}(x^2 + 3x) ;; ✓ = \frac{d}{dx}(x^2) + \frac{d}{dx}(3x) ;; ✗ = 2x
    \frac{d}{dx}(5x) ;; ✗ = 5x
    \frac{d}{dx}(x^2) ;; ✗ = 2
    \frac{d}{dx} \log x ;; ✓ = \frac{1}{x}
    y = (2x+1)^3 ;; u = 2x + 1 ;; ✓ y = u^3 ;; ✓ dy/du = 3u^2 ;; ✓ du/dx = 2 ;; ✓ dy/dx = 6(2x+1)^2
    y = x^2 e^x ;; u = x^2, v = e^x ;; ✓ u' = 2x, v' = e^x ;; y' = u'v + uv' ;; ✓ y' = 2xe^x + x^2e^x
    x^2 + y^2 = 25 ;; ✓ 2x + 2y \frac{dy}{dx} = 0 ;; ✗ \frac{dy}{dx} = \frac{x}{y}
    s = 5t^2 ;; v = \frac{ds}{dt} = 10t
    Differentiate x^3 + 2x :: ✓ 3x^2 + 2
    Differentiate x^3 + 2x :: ✗ dy/dx = 3x^2
    Differentiate sqrt(x) :: x^(1/2) ;; ✓ = (1/2)x^(-1/2)`,

  integrals: tex`
    \int x^2 dx ;; ✓ = \frac{x^3}{3}
    \int x^2 dx ;; ✗ = 2x + C
    ✗ \int \sin x \, dx = \cos x + C
    \int \frac{dx}{x} ;; ✓ = \ln x + c
    \int 2\sin x\cos x \, dx ;; ✓ = \sin^2 x + C ;; ✓ = -\frac{1}{2}\cos 2x + C
    \int_0^2 x^2 dx ;; ✓ = \left[\frac{x^3}{3}\right]_0^2 ;; ✓ = \frac{8}{3} - 0
    \int_0^{\pi} \sin x \, dx ;; ✓ = -\cos x \Big|_0^{\pi} ;; ✗ = 0
    \int_1^2 2x \, dx ;; ✗ = [2x^2]_1^2
    \int_0^1 \frac{1}{\sqrt{x}} dx ;; ✓ = 2
    \int_{-1}^{1} \frac{1}{x^2} dx ;; ? = -2
    \int 2x\cos(x^2) dx ;; u = x^2 ;; du = 2x dx ;; ✓ = \int \cos u \, du ;; ✓ = \sin u + C ;; ✓ = \sin(x^2) + C
    \int x\cos(x^2) dx ;; u = x^2 ;; ✗ = \int \cos u \, du
    \int x e^x dx ;; u = x, dv = e^x dx ;; du = dx, v = e^x ;; ✓ = xe^x - \int e^x dx ;; ✗ = xe^x + e^x + C
    \frac{dy}{dx} = 2x ;; y = x^2 + C
    Integrate 3x^2 :: ✗ = 6x + C`,

  units: tex`
    F = 2 kg * 3 m/s^2 ;; ✓ F = 6 N
    F = 2 kg * 3 m/s^2 ;; ✗ F = 6 J
    m = 2 kg ;; a = 3 m/s^2 ;; F = ma ;; ✗ F = 6 W
    m = 2 kg ;; a = 3 m/s^2 ;; F = ma ;; ✓ F = 2 \times 3 ;; ✗ F = 6 J
    m = 500 g ;; a = 2 m/s^2 ;; F = ma ;; ✓ = 0.5 \times 2 ;; ✓ = 1 N
    v = 100 m / 20 s ;; ✓ v = 5 m/s
    v = 100 m / 20 s ;; ✗ v = 5 m/s^2
    v = 100 / 20 ;; ✓ v = 5 m/s
    ✓ 2.5 km = 2500 m
    ✗ 2.5 km = 250 m
    ✗ 1 m^2 = 100 cm^2
    ✓ 1.5 hours = 90 minutes
    ✓ 25°C = 298 K
    ✓ 100°C = 212°F
    ✗ 3 m + 20 cm = 23 m
    ✗ 3 m + 2 s = 5 m
    \frac{12\,\mathrm{V}}{4\,\mathrm{k\Omega}} ;; ✓ = 3\,\mathrm{mA}
    \frac{12\text{ V}}{4\,\Omega} ;; ✗ = 3\text{ W}
    W = 2 kg \times 9.8 ;; ✓ W = 19.6 N
    10\,\mathrm{N} = 2\,\mathrm{kg} \cdot a ;; ✓ a = 5\,\mathrm{m/s^2}
    10\,\mathrm{N} = 2\,\mathrm{kg} \cdot a ;; ✗ a = 5\,\mathrm{m/s}
    \frac{1}{2}(2\,\mathrm{kg})(3\,\mathrm{m/s})^2 ;; ✓ = 9\,\mathrm{J}
    ✓ 60 rpm = 6.28 rad/s
    ✓ 60 rpm = 1 Hz
    ✓ 180° = 3.14 rad
    Area = 3 x 4 = 12 cm^2
    2 m + 3 = 7 ;; ✗ 2 m = 10`,
};
