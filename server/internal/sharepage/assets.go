package sharepage

import (
	"embed"
	"html/template"
	"net/http"

	"tierline.app/server/internal/catalog"
)

// AssetsPath precedes an asset's name in its URL. It is outside /s/, which the app claims.
const AssetsPath = "/assets/"

//go:embed assets scenes
var files embed.FS

// NewAssetHandler serves the icon and the preview images below AssetsPath.
func NewAssetHandler() http.Handler {
	fileServer := http.FileServerFS(files)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		w.Header().Set("Cache-Control", "public, max-age=86400")
		fileServer.ServeHTTP(w, r)
	})
}

// scene names scenes/NAME.svg and its rendering as a link preview, assets/NAME.jpg.
// After editing a scene, render it again:
//
//	chromium --headless --window-size=1200,630 --screenshot=assets/NAME.jpg scenes/NAME.svg
type scene string

const (
	sceneIsland     scene = "island"
	sceneArch       scene = "arch"
	sceneMountains  scene = "mountains"
	sceneLighthouse scene = "lighthouse"
	sceneVillage    scene = "village"
	sceneSunset     scene = "sunset"
)

func selectScene(region string) scene {
	switch region {
	case catalog.RegionCaribbean, catalog.RegionBahamas, catalog.RegionHawaii, catalog.RegionAustralia:
		return sceneIsland
	case catalog.RegionMexico:
		return sceneArch
	case catalog.RegionAlaska, catalog.RegionNorthernEurope:
		return sceneMountains
	case catalog.RegionCanada, catalog.RegionBermuda:
		return sceneLighthouse
	case catalog.RegionMediterranean:
		return sceneVillage
	default:
		return sceneSunset
	}
}

// ReadSVG returns the scene's markup for the template to inline.
func (s scene) ReadSVG() (template.HTML, error) {
	markup, err := files.ReadFile("scenes/" + string(s) + ".svg")
	return template.HTML(markup), err //nolint:gosec // The markup is embedded in the binary.
}
