module tierline.app/server

go 1.26.8
