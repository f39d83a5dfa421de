package sharepage

import (
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"tierline.app/server/internal/catalog"
)

func TestADateRangeStatesASharedMonthOrYearOnce(t *testing.T) {
	start := time.Date(2027, time.November, 20, 0, 0, 0, 0, time.UTC)
	for nights, expected := range map[int]string{
		7:  "Nov 20 – 27, 2027",
		14: "Nov 20 – Dec 4, 2027",
		45: "Nov 20, 2027 – Jan 4, 2028",
	} {
		if actual := formatDateRange(start, start.AddDate(0, 0, nights)); actual != expected {
			t.Errorf("range of %d nights = %q, expected %q", nights, actual, expected)
		}
	}
}

func TestEveryRegionHasASceneAndAPreviewImage(t *testing.T) {
	for _, region := range append(catalog.Regions(), catalog.Other) {
		scene := selectScene(region)
		if _, err := scene.ReadSVG(); err != nil {
			t.Errorf("region %s: %v", region, err)
		}

		response := httptest.NewRecorder()
		NewAssetHandler().ServeHTTP(response, httptest.NewRequest(http.MethodGet, AssetsPath+string(scene)+".jpg", nil))

		if image, err := jpeg.DecodeConfig(response.Body); err != nil || image.Width != 1200 || image.Height != 630 {
			t.Errorf("region %s: preview is %dx%d with error %v, expected 1200x630", region, image.Width, image.Height, err)
		}
	}
}
